import { eq } from 'drizzle-orm';
import { absenceRoutes } from '@netrota/core/api/schoolAbsences';
import { attendanceRoutes } from '@netrota/core/api/schoolAttendance';
import { homeworkRoutes } from '@netrota/core/api/schoolHomework';
import { lessonRoutes } from '@netrota/core/api/schoolLessons';
import { coveredTopicRoutes } from '@netrota/core/api/schoolTopics';
import { attendanceBatches } from '../../../src/db/schema/attendance';
import { ADMINS, CLASS_STAFF, STUDENT_READERS, TEACHERS } from '../support/callers';
import { defineExample } from '../support/example';
import type { ExampleContext } from '../support/exampleContext';

/** Sets the status of the seeded lesson's batch, and returns the batch's id and version. */
async function resetBatch({ db, keys }: ExampleContext, status: 'submitted' | 'approved') {
  const [batch] = await db
    .update(attendanceBatches)
    .set({ status, rejectionReason: null })
    .where(eq(attendanceBatches.lessonId, keys.lessonId))
    .returning({ id: attendanceBatches.lessonId, version: attendanceBatches.version });
  return batch;
}

async function createBatchInput(context: ExampleContext, status: 'submitted' | 'approved', fields = {}) {
  const { id, version } = await resetBatch(context, status);
  return { params: { batchId: id }, body: { version, ...fields } };
}

function createHomeworkFields({ today }: ExampleContext) {
  return { title: 'Test 4', details: 'Soru bankası', dueDate: today };
}

async function createHomeworkParams(context: ExampleContext) {
  const path = `/schedule-slots/${context.keys.slotId}/lessons/${context.keys.date}/homework`;
  return { homeworkId: await context.createResource('admin', path, createHomeworkFields(context)) };
}

export const schoolExamples = [
  defineExample(lessonRoutes.listLessons, [...TEACHERS, ...ADMINS], ({ keys }) => ({
    query: { startDate: keys.date, dayCount: '7' },
  })),
  defineExample(lessonRoutes.getLesson, CLASS_STAFF),
  defineExample(absenceRoutes.listAbsences, STUDENT_READERS),
  defineExample(absenceRoutes.listAbsenceTotals, STUDENT_READERS),

  defineExample(attendanceRoutes.listBatches, ADMINS),
  defineExample(attendanceRoutes.submitAttendance, CLASS_STAFF, async (context) => {
    await resetBatch(context, 'submitted');
    return { body: { entries: [{ studentId: context.keys.studentId, mark: 'absent' }] } };
  }),
  defineExample(attendanceRoutes.approveBatch, ['admin'], (context) =>
    createBatchInput(context, 'submitted'),
  ),
  defineExample(attendanceRoutes.approveBatches, ['admin'], async (context) => ({
    body: { batches: [await resetBatch(context, 'submitted')] },
  })),
  defineExample(attendanceRoutes.rejectBatch, ['admin'], (context) =>
    createBatchInput(context, 'submitted', { reason: 'Liste eksik' }),
  ),
  defineExample(attendanceRoutes.correctBatch, ['admin'], (context) =>
    createBatchInput(context, 'approved', {
      entries: [{ studentId: context.keys.studentId, mark: 'excused' }],
    }),
  ),

  defineExample(coveredTopicRoutes.listCoveredTopics, STUDENT_READERS),
  defineExample(coveredTopicRoutes.saveCoveredTopic, CLASS_STAFF, () => ({
    body: { text: 'Soru çözümü', topicIds: [] },
  })),

  defineExample(homeworkRoutes.listStudentHomework, STUDENT_READERS),
  defineExample(homeworkRoutes.getHomework, CLASS_STAFF),
  defineExample(homeworkRoutes.createHomework, CLASS_STAFF, (context) => ({
    body: createHomeworkFields(context),
  })),
  defineExample(homeworkRoutes.updateHomework, CLASS_STAFF, (context) => ({
    body: createHomeworkFields(context),
  })),
  defineExample(homeworkRoutes.deleteHomework, CLASS_STAFF, async (context) => ({
    params: await createHomeworkParams(context),
  })),
  defineExample(homeworkRoutes.setCompletion, ['student', 'classmate'], () => ({ body: { isDone: true } })),
];
