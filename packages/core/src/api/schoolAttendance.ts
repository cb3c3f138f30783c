import { z } from 'zod';
import { ATTENDANCE_MARKS, BATCH_STATUSES, ROLL_CALL_MARKS } from '../domain/attendance';
import { STAFF_ROLES } from '../domain/users';
import { defineRoute } from './route';
import {
  createPageSchema,
  createRuleOptions,
  createTextSchema,
  hasUniqueValues,
  idSchema,
  MAX_NAME_LENGTH,
  pageQuerySchema,
} from './schemas';
import { batchSchema, lessonParamsSchema, lessonSummarySchema, rosterEntrySchema } from './schoolLessons';

const MAX_ENTRY_COUNT = 500;
const MAX_APPROVAL_COUNT = 1000;
const MAX_REASON_LENGTH = 300;

function createEntriesSchema<Entry extends z.ZodType<{ studentId: string }>>(
  entrySchema: Entry,
): z.ZodArray<Entry> {
  return z
    .array(entrySchema)
    .max(MAX_ENTRY_COUNT)
    .refine(
      (entries) => hasUniqueValues(entries.map((entry) => entry.studentId)),
      createRuleOptions('duplicate_value'),
    );
}

const batchParamsSchema = z.object({ batchId: idSchema });
const versionSchema = z.object({ version: z.int32().min(0) });

const batchVersionSchema = versionSchema.extend({ id: idSchema });
export type BatchVersion = z.output<typeof batchVersionSchema>;

export const rejectionSchema = versionSchema.extend({ reason: createTextSchema(MAX_REASON_LENGTH) });

const batchQuerySchema = pageQuerySchema.extend({
  status: z.enum(BATCH_STATUSES).default('submitted'),
  classId: idSchema.optional(),
  search: createTextSchema(MAX_NAME_LENGTH, 0)
    .optional()
    .describe('The name of a student who is not marked present'),
});
export type BatchQuery = z.output<typeof batchQuerySchema>;

const batchSummarySchema = lessonSummarySchema.omit({ isAttendanceMissing: true }).extend({
  batch: batchSchema,
  studentCount: z.number(),
  absences: z
    .array(rosterEntrySchema.omit({ studentNumber: true }))
    .describe('The students who are not marked present'),
});
export type BatchSummary = z.output<typeof batchSummarySchema>;

export const attendanceRoutes = {
  submitAttendance: defineRoute({
    method: 'PUT',
    path: '/schedule-slots/:slotId/lessons/:date/attendance',
    summary: "Submit a lesson's attendance; a student without an entry is present",
    access: STAFF_ROLES,
    params: lessonParamsSchema,
    body: z.object({
      entries: createEntriesSchema(z.object({ studentId: idSchema, mark: z.enum(ROLL_CALL_MARKS) })),
    }),
    response: batchSchema,
  }),
  listBatches: defineRoute({
    method: 'GET',
    path: '/attendance-batches',
    summary: 'List attendance batches, newest day first',
    access: ['admin'],
    query: batchQuerySchema,
    response: createPageSchema(batchSummarySchema),
  }),
  approveBatch: defineRoute({
    method: 'POST',
    path: '/attendance-batches/:batchId/approve',
    summary: 'Approve a submitted batch',
    access: ['admin'],
    params: batchParamsSchema,
    body: versionSchema,
    response: batchSchema,
  }),
  approveBatches: defineRoute({
    method: 'POST',
    path: '/attendance-approvals',
    summary: 'Approve several submitted batches, or none if one has changed',
    access: ['admin'],
    body: z.object({ batches: z.array(batchVersionSchema).min(1).max(MAX_APPROVAL_COUNT) }),
  }),
  rejectBatch: defineRoute({
    method: 'POST',
    path: '/attendance-batches/:batchId/reject',
    summary: 'Return a submitted batch to its teacher',
    access: ['admin'],
    params: batchParamsSchema,
    body: rejectionSchema,
    response: batchSchema,
  }),
  correctBatch: defineRoute({
    method: 'POST',
    path: '/attendance-batches/:batchId/corrections',
    summary: 'Correct or excuse marks of an approved batch',
    access: ['admin'],
    params: batchParamsSchema,
    body: versionSchema.extend({
      entries: createEntriesSchema(z.object({ studentId: idSchema, mark: z.enum(ATTENDANCE_MARKS) })),
    }),
    response: batchSchema,
  }),
};
