import { z } from 'zod';
import { USER_ROLES } from '../domain/users';
import { defineRoute } from './route';
import { createPageSchema } from './schemas';

export const topicSchema = z.object({ topicId: z.string(), topicName: z.string(), subjectId: z.string() });
export type Topic = z.output<typeof topicSchema>;

export const topicRoutes = {
  listOwnTopics: defineRoute({
    method: 'GET',
    path: '/topics',
    summary: 'List the topics that the institution added to the curriculum',
    access: USER_ROLES,
    response: createPageSchema(topicSchema),
  }),
};
