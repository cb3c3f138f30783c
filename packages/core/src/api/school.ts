import { z } from 'zod';
import { lessonSummarySchema } from './schoolLessons';

export const schoolErrorStatuses = {
  future_lesson: 400,
  wrong_weekday: 400,
  not_on_roster: 400,
  due_before_lesson: 400,
  batch_approved: 409,
  batch_changed: 409,
} as const;

export const schoolAdminSummarySchema = z.object({
  pendingBatchCount: z.number(),
  pendingAbsentCount: z.number().describe('The students marked absent in the pending batches'),
  missingLessonCount: z.number().describe("Today's lessons that have started and have no attendance"),
});
export type SchoolAdminSummary = z.output<typeof schoolAdminSummarySchema>;

export const schoolStudentSummarySchema = z.object({
  absentCount: z.number().describe('Lesson hours in the current term'),
  pendingHomeworkCount: z.number().describe('Homework that is neither done nor overdue'),
});
export type SchoolStudentSummary = z.output<typeof schoolStudentSummarySchema>;

export const schoolTeacherSummarySchema = z.object({
  upcomingLessons: z.array(lessonSummarySchema).describe('From today to the same day next week'),
  missingLessons: z
    .array(lessonSummarySchema)
    .describe('Lessons of the 7 days before today without attendance'),
  rejectedLessons: z.array(lessonSummarySchema),
});
export type SchoolTeacherSummary = z.output<typeof schoolTeacherSummarySchema>;
