import { z } from 'zod';
import { STAFF_ROLES, USER_ROLES } from '../domain/users';
import { defineRoute } from './route';
import {
  createPageSchema,
  createRuleOptions,
  createTextSchema,
  hasUniqueValues,
  pageQuerySchema,
  studentParamsSchema,
  topicIdSchema,
} from './schemas';
import { pastLessonSchema } from './schoolAbsences';
import { lessonParamsSchema } from './schoolLessons';
import { topicSchema } from './topics';

const MAX_TEXT_LENGTH = 500;
const MAX_TOPIC_COUNT = 10;

export const coveredTopicInputSchema = z.object({
  text: createTextSchema(MAX_TEXT_LENGTH, 0),
  topicIds: z
    .array(topicIdSchema)
    .max(MAX_TOPIC_COUNT)
    .refine(hasUniqueValues, createRuleOptions('duplicate_value')),
});
export type CoveredTopicInput = z.output<typeof coveredTopicInputSchema>;

const coveredTopicSchema = pastLessonSchema.extend({ text: z.string(), topics: z.array(topicSchema) });
export type CoveredTopic = z.output<typeof coveredTopicSchema>;

export const coveredTopicRoutes = {
  saveCoveredTopic: defineRoute({
    method: 'PUT',
    path: '/schedule-slots/:slotId/lessons/:date/covered-topic',
    summary: 'Replace what a lesson covered; empty values remove it',
    access: STAFF_ROLES,
    params: lessonParamsSchema,
    body: coveredTopicInputSchema,
  }),
  listCoveredTopics: defineRoute({
    method: 'GET',
    path: '/students/:studentId/covered-topics',
    summary: "List what a student's lessons covered, newest first",
    access: USER_ROLES,
    params: studentParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(coveredTopicSchema),
  }),
};
