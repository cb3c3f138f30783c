import { z } from 'zod';
import { USER_ROLES } from '../domain/users';
import { defineRoute } from './route';
import {
  clientIdSchema,
  createdSchema,
  createPageSchema,
  nameSchema,
  subjectIdSchema,
  topicIdSchema,
} from './schemas';

export const topicSchema = z.object({ topicId: z.string(), topicName: z.string(), subjectId: z.string() });
export type Topic = z.output<typeof topicSchema>;

export const newTopicSchema = z.object({ id: clientIdSchema, subjectId: subjectIdSchema, name: nameSchema });
export type NewTopic = z.output<typeof newTopicSchema>;

const topicParamsSchema = z.object({ topicId: topicIdSchema });

export const topicRoutes = {
  listOwnTopics: defineRoute({
    method: 'GET',
    path: '/topics',
    summary: 'List the topics that the institution added to the curriculum',
    access: USER_ROLES,
    response: createPageSchema(topicSchema),
  }),
  createTopic: defineRoute({
    method: 'POST',
    path: '/topics',
    summary: 'Add a topic to a subject',
    access: ['admin'],
    body: newTopicSchema,
    response: createdSchema,
  }),
  renameTopic: defineRoute({
    method: 'PATCH',
    path: '/topics/:topicId',
    summary: "Rename one of the institution's own topics",
    access: ['admin'],
    params: topicParamsSchema,
    body: newTopicSchema.pick({ name: true }),
  }),
  deleteTopic: defineRoute({
    method: 'DELETE',
    path: '/topics/:topicId',
    summary: "Delete one of the institution's own topics, if nothing refers to it",
    access: ['admin'],
    params: topicParamsSchema,
  }),
};
