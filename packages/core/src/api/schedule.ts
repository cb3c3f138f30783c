import { z } from 'zod';
import { EXAM_TRACKS } from '../domain/curriculum';
import { MAX_LESSON_HOUR, WEEKDAY_COUNT } from '../domain/schedule';
import { USER_ROLES } from '../domain/users';
import { classParamsSchema } from './classes';
import { defineRoute } from './route';
import {
  clientIdSchema,
  createdSchema,
  createRuleOptions,
  idSchema,
  subjectIdSchema,
  timeSchema,
} from './schemas';

export const scheduleErrorStatuses = { class_clash: 409, teacher_clash: 409 } as const;

export const slotParamsSchema = z.object({ slotId: idSchema });

const slotFieldsSchema = z
  .object({ teacherId: idSchema, subjectId: subjectIdSchema, start: timeSchema, end: timeSchema })
  .refine(({ start, end }) => start < end, createRuleOptions('invalid_time_range', 'end'));

const newSlotSchema = slotFieldsSchema.safeExtend({
  id: clientIdSchema,
  classId: idSchema,
  weekday: z.int().min(1).max(WEEKDAY_COUNT),
  hour: z.int().min(1).max(MAX_LESSON_HOUR),
});
export type NewSlot = z.output<typeof newSlotSchema>;

export const slotChangesSchema = slotFieldsSchema.safeExtend({
  appliesTimesToWeek: z
    .boolean()
    .default(false)
    .describe("Also gives `start` and `end` to the class's slots in this hour on the other days"),
});
export type SlotChanges = z.output<typeof slotChangesSchema>;

const hourTimesSchema = z.object({ hour: z.number(), start: z.string(), end: z.string() });

/** What a slot and each of its lessons have in common. */
export const slotDetailsSchema = hourTimesSchema.extend({
  classId: z.string(),
  className: z.string(),
  teacherId: z.string().nullable(),
  teacherName: z.string().nullable(),
  subjectId: z.string(),
});

/** Also the `details` of a clash error, where it describes the other slot. */
export const slotSchema = slotDetailsSchema.extend({ id: z.string(), weekday: z.number() });
export type Slot = z.output<typeof slotSchema>;

const classScheduleSchema = z.object({
  examTrack: z.enum(EXAM_TRACKS),
  slots: z.array(slotSchema),
  hourTimes: z
    .array(hourTimesSchema)
    .describe("Each hour's last entered times, in this class or else in another"),
});
export type ClassSchedule = z.output<typeof classScheduleSchema>;

export const scheduleRoutes = {
  getClassSchedule: defineRoute({
    method: 'GET',
    path: '/classes/:classId/schedule',
    summary: "Get a class's weekly schedule",
    access: USER_ROLES,
    params: classParamsSchema,
    response: classScheduleSchema,
  }),
  createSlot: defineRoute({
    method: 'POST',
    path: '/schedule-slots',
    summary: 'Create a slot, and add its teacher to the class',
    access: ['admin'],
    body: newSlotSchema,
    response: createdSchema,
  }),
  updateSlot: defineRoute({
    method: 'PUT',
    path: '/schedule-slots/:slotId',
    summary: "Change the teacher, subject and times of a slot's future lessons",
    access: ['admin'],
    params: slotParamsSchema,
    body: slotChangesSchema,
  }),
  deleteSlot: defineRoute({
    method: 'DELETE',
    path: '/schedule-slots/:slotId',
    summary: 'Delete a slot; its past lessons stay',
    access: ['admin'],
    params: slotParamsSchema,
  }),
};
