import { z } from 'zod';
import { EXAM_TRACKS } from '../domain/curriculum';
import { defineRoute } from './route';
import { createPageSchema, createTextSchema, pageQuerySchema } from './schemas';
import { MAX_SOCKET_MESSAGE_BYTES } from './sockets';

const MAX_SENT_TOPIC_COUNT = 100;
const MAX_TOPIC_NAME_LENGTH = 200;

const weakTopicSchema = z.object({
  name: z.string().max(MAX_TOPIC_NAME_LENGTH),
  rate: z.number().describe('From 0 to 1'),
});
export type WeakTopic = z.output<typeof weakTopicSchema>;

/** The question's length is checked separately, because it has its own error code. */
export const coachQuestionSchema = z.object({
  type: z.literal('ask'),
  text: createTextSchema(MAX_SOCKET_MESSAGE_BYTES),
  track: z.enum(EXAM_TRACKS).nullable(),
  weakTopics: z.array(weakTopicSchema).max(MAX_SENT_TOPIC_COUNT),
});
export type CoachQuestion = z.output<typeof coachQuestionSchema>;

const coachErrorCodeSchema = z.enum(['limit', 'too_long', 'busy', 'invalid_input']);
export type CoachErrorCode = z.output<typeof coachErrorCodeSchema>;

const coachAnswerSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('reply'), text: z.string() }),
  z.object({ type: z.literal('error'), code: coachErrorCodeSchema }),
]);
export type CoachAnswer = z.output<typeof coachAnswerSchema>;

export const COACH_MESSAGE_ROLES = ['user', 'assistant'] as const;

const coachMessageSchema = z.object({
  id: z.string(),
  role: z.enum(COACH_MESSAGE_ROLES),
  text: z.string(),
  createdAt: z.string(),
});
export type CoachMessage = z.output<typeof coachMessageSchema>;

const coachStatusSchema = z.object({
  isConfigured: z.boolean().describe('Whether the server has a language model'),
  date: z.string().describe('The day that `questionCount` covers'),
  questionCount: z.number(),
  weakTopics: z.array(weakTopicSchema),
});

export const coachRoutes = {
  getStatus: defineRoute({
    method: 'GET',
    path: '/coach/status',
    summary: "Get today's question count and the student's weakest topics",
    access: ['student'],
    response: coachStatusSchema,
  }),
  listMessages: defineRoute({
    method: 'GET',
    path: '/coach/messages',
    summary: "List the student's thread, newest first",
    access: ['student'],
    query: pageQuerySchema,
    response: createPageSchema(coachMessageSchema),
  }),
  openSocket: defineRoute({
    method: 'GET',
    path: '/coach',
    summary: 'Open a WebSocket that answers each `ask` message',
    access: ['student'],
    response: coachAnswerSchema,
  }),
};
