import { z } from 'zod';
import { accountErrorStatuses } from './account';
import { answerKeyErrorStatuses } from './answerKeys';
import { authErrorStatuses } from './auth';
import { examErrorStatuses } from './exams';
import { importErrorStatuses } from './imports';
import { institutionErrorStatuses } from './institution';
import { notificationErrorStatuses } from './notifications';
import { peopleErrorStatuses } from './people';
import { programErrorStatuses } from './program';
import { quizErrorStatuses } from './quizzes';
import { reportErrorStatuses } from './reports';
import { scheduleErrorStatuses } from './schedule';
import { schoolErrorStatuses } from './school';

/** Every error code of the API, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  invalid_reference: 400,
  unknown_subject: 400,
  unknown_topic: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  ...accountErrorStatuses,
  ...answerKeyErrorStatuses,
  ...authErrorStatuses,
  ...examErrorStatuses,
  ...importErrorStatuses,
  ...institutionErrorStatuses,
  ...notificationErrorStatuses,
  ...peopleErrorStatuses,
  ...programErrorStatuses,
  ...quizErrorStatuses,
  ...reportErrorStatuses,
  ...scheduleErrorStatuses,
  ...schoolErrorStatuses,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()),
});
export type ErrorBody = z.output<typeof errorBodySchema>;
