import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { questionContentSchema } from '@netrota/core/api/quizQuestions';
import { quizFieldsSchema, type AssignableClass } from '@netrota/core/api/quizSchemas';
import { createRuleOptions } from '@netrota/core/api/schemas';
import { addDaysToDate, createTurkeyInstant } from '@netrota/core/domain/dates';
import { MAX_QUIZ_QUESTION_COUNT } from '@netrota/core/domain/quizzes';

const DEFAULT_DURATION_DAYS = 3;
const DEFAULT_OPEN_TIME = '09:00';
const DEFAULT_DUE_TIME = '21:00';

export const quizFormSchema = quizFieldsSchema
  .omit({ questionIds: true })
  .extend({ questions: z.array(questionContentSchema).min(1).max(MAX_QUIZ_QUESTION_COUNT) })
  // Only the server can tell whether dueAt is in the future.
  .refine(
    ({ opensAt, dueAt }) => !opensAt || new Date(opensAt) < new Date(dueAt),
    createRuleOptions('invalid_due_time', 'dueAt'),
  );

export type QuizFormValues = z.output<typeof quizFormSchema>;
export type QuizForm = UseFormReturn<QuizFormValues>;

export function createDefaultOpensAt(today: string): string {
  return createTurkeyInstant(addDaysToDate(today, 1), DEFAULT_OPEN_TIME).toISOString();
}

export function createEmptyQuizValues(today: string): QuizFormValues {
  const dueAt = createTurkeyInstant(addDaysToDate(today, DEFAULT_DURATION_DAYS), DEFAULT_DUE_TIME);
  return { title: '', questions: [], assigneeIds: [], opensAt: null, dueAt: dueAt.toISOString() };
}

/** The names of the classes that have an assignee: `8-A, 8-B`. */
export function formatAssignedClasses(classes: AssignableClass[], assigneeIds: string[]): string {
  const assigneeIdSet = new Set(assigneeIds);
  return classes
    .filter(({ students }) => students.some((student) => assigneeIdSet.has(student.id)))
    .map(({ name }) => name)
    .join(', ');
}
