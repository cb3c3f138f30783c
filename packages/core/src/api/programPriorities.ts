import { z } from 'zod';
import { USER_ROLES } from '../domain/users';
import { countsSchema } from './results';
import { defineRoute } from './route';
import { createPageSchema, studentParamsSchema } from './schemas';

export const studyItemSchema = z.object({
  subjectId: z.string(),
  topicId: z.string().nullable().describe('`null` for a whole subject'),
  topicName: z.string().nullable(),
});

export const prioritySchema = studyItemSchema.extend({
  ...countsSchema.shape,
  examCount: z.number(),
  netLossPerExam: z.number(),
});

export const priorityRoutes = {
  listPriorities: defineRoute({
    method: 'GET',
    path: '/students/:studentId/priorities',
    summary: 'List the topics, and then the subjects without topic rows, where a student loses the most nets',
    access: USER_ROLES,
    params: studentParamsSchema,
    response: createPageSchema(prioritySchema),
  }),
};
