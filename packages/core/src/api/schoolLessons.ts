import { z } from 'zod';
import { ATTENDANCE_MARKS, BATCH_STATUSES } from '../domain/attendance';
import { WEEKDAY_COUNT } from '../domain/schedule';
import { STAFF_ROLES } from '../domain/users';
import { defineRoute } from './route';
import { slotDetailsSchema, slotParamsSchema } from './schedule';
import { createPageSchema, dateSchema } from './schemas';

export const lessonParamsSchema = slotParamsSchema.extend({ date: dateSchema });
export type LessonKey = z.output<typeof lessonParamsSchema>;

export const batchSchema = z.object({
  id: z.string(),
  status: z.enum(BATCH_STATUSES),
  version: z.number(),
  rejectionReason: z.string().nullable(),
});
export type Batch = z.output<typeof batchSchema>;

export const lessonSummarySchema = slotDetailsSchema.extend({
  slotId: z.string(),
  date: z.string(),
  batch: batchSchema.nullable(),
  isAttendanceMissing: z.boolean(),
});
export type LessonSummary = z.output<typeof lessonSummarySchema>;

export const classMemberSchema = z.object({
  studentId: z.string(),
  fullName: z.string(),
  studentNumber: z.string().nullable(),
});

export const rosterEntrySchema = classMemberSchema.extend({ mark: z.enum(ATTENDANCE_MARKS) });
export type RosterEntry = z.output<typeof rosterEntrySchema>;

const attendanceEntrySchema = rosterEntrySchema.pick({ studentId: true, mark: true });
export type AttendanceEntry = z.output<typeof attendanceEntrySchema>;

export const homeworkSchema = z.object({
  id: z.string(),
  title: z.string(),
  details: z.string(),
  dueDate: z.string(),
});
export type Homework = z.output<typeof homeworkSchema>;

const lessonDetailSchema = lessonSummarySchema.extend({
  isApprovalRequired: z.boolean(),
  roster: z.array(rosterEntrySchema),
  previousHour: z
    .object({ hour: z.number(), entries: z.array(attendanceEntrySchema) })
    .nullable()
    .describe("The class's latest earlier lesson of that day whose attendance was taken"),
  coveredTopic: z.object({ text: z.string(), topicIds: z.array(z.string()) }),
  homework: z.array(homeworkSchema.extend({ doneCount: z.number() })),
});
export type LessonDetail = z.output<typeof lessonDetailSchema>;

export const lessonRoutes = {
  listLessons: defineRoute({
    method: 'GET',
    path: '/lessons',
    summary: "List a teacher's own lessons, or for an admin the institution's, by date and hour",
    access: STAFF_ROLES,
    query: z.object({
      startDate: dateSchema,
      dayCount: z.coerce.number<number>().int().min(1).max(WEEKDAY_COUNT).default(1),
    }),
    response: createPageSchema(lessonSummarySchema),
  }),
  getLesson: defineRoute({
    method: 'GET',
    path: '/schedule-slots/:slotId/lessons/:date',
    summary: 'Get a lesson with its roster, covered topic and homework',
    access: STAFF_ROLES,
    params: lessonParamsSchema,
    response: lessonDetailSchema,
  }),
};
