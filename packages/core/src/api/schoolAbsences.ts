import { z } from 'zod';
import { ATTENDANCE_MARKS } from '../domain/attendance';
import { USER_ROLES } from '../domain/users';
import { defineRoute } from './route';
import { createPageSchema, pageQuerySchema, studentParamsSchema } from './schemas';

/** A lesson as a student or parent sees it. */
export const pastLessonSchema = z.object({
  lessonId: z.string(),
  date: z.string(),
  hour: z.number(),
  subjectId: z.string(),
});

const absenceSchema = pastLessonSchema.extend({ mark: z.enum(ATTENDANCE_MARKS) });
export type Absence = z.output<typeof absenceSchema>;

const absenceTotalsSchema = z.object({
  termId: z.string(),
  termName: z.string(),
  absentCount: z.number(),
  lateCount: z.number(),
  excusedCount: z.number(),
});
export type AbsenceTotals = z.output<typeof absenceTotalsSchema>;

export const absenceRoutes = {
  listAbsences: defineRoute({
    method: 'GET',
    path: '/students/:studentId/absences',
    summary: "List a student's approved absent, late and excused marks, newest first",
    access: USER_ROLES,
    params: studentParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(absenceSchema),
  }),
  listAbsenceTotals: defineRoute({
    method: 'GET',
    path: '/students/:studentId/absence-totals',
    summary: "Count a student's approved marks in each term that has begun, the current term first",
    access: USER_ROLES,
    params: studentParamsSchema,
    response: createPageSchema(absenceTotalsSchema),
  }),
};
