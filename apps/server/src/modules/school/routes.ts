import type { FastifyInstance } from 'fastify';
import { absenceRoutes } from '@netrota/core/api/schoolAbsences';
import { attendanceRoutes } from '@netrota/core/api/schoolAttendance';
import { homeworkRoutes } from '@netrota/core/api/schoolHomework';
import { lessonRoutes } from '@netrota/core/api/schoolLessons';
import { coveredTopicRoutes } from '@netrota/core/api/schoolTopics';
import { createSinglePage } from '../../db/pagination';
import { registerRoute } from '../../http/registerRoute';
import { getVisibleStudent } from '../users/getVisibleStudent';
import { listAbsences, listAbsenceTotals } from './absences';
import { approveBatch, approveBatches, correctBatch, rejectBatch } from './approvals';
import { listBatches } from './batchQueries';
import { listCoveredTopics, saveCoveredTopic } from './coveredTopics';
import { createHomework, deleteHomework, getHomework, updateHomework } from './homework';
import { getLessonDetail } from './lessonDetail';
import { listLessons } from './lessons';
import { listStudentHomework, setCompletion } from './studentHomework';
import { submitAttendance } from './submitAttendance';

function registerLessonRoutes(app: FastifyInstance): void {
  registerRoute(app, lessonRoutes.listLessons, async (transaction, { query }) =>
    createSinglePage(await listLessons(transaction, query.startDate, query.dayCount)),
  );

  registerRoute(app, lessonRoutes.getLesson, (transaction, { params }) =>
    getLessonDetail(transaction, params),
  );

  registerRoute(app, coveredTopicRoutes.saveCoveredTopic, (transaction, { params, body }) =>
    saveCoveredTopic(transaction, params, body),
  );

  registerRoute(app, coveredTopicRoutes.listCoveredTopics, async ({ db }, { params, query }) => {
    const student = await getVisibleStudent(db, params.studentId);
    return listCoveredTopics(db, student.id, query);
  });
}

function registerAttendanceRoutes(app: FastifyInstance): void {
  registerRoute(app, attendanceRoutes.submitAttendance, (transaction, { params, body }) =>
    submitAttendance(transaction, params, body.entries),
  );

  registerRoute(app, attendanceRoutes.listBatches, (transaction, { query }) =>
    listBatches(transaction, query),
  );

  registerRoute(app, attendanceRoutes.approveBatch, (transaction, { params, body }) =>
    approveBatch(transaction, { id: params.batchId, version: body.version }),
  );

  registerRoute(app, attendanceRoutes.approveBatches, (transaction, { body }) =>
    approveBatches(transaction, body.batches),
  );

  registerRoute(app, attendanceRoutes.rejectBatch, (transaction, { params, body }) =>
    rejectBatch(transaction, { id: params.batchId, version: body.version }, body.reason),
  );

  registerRoute(app, attendanceRoutes.correctBatch, (transaction, { params, body }) =>
    correctBatch(transaction, { id: params.batchId, version: body.version }, body.entries),
  );

  registerRoute(app, absenceRoutes.listAbsences, async ({ db }, { params, query }) => {
    const student = await getVisibleStudent(db, params.studentId);
    return listAbsences(db, student.id, query);
  });

  registerRoute(app, absenceRoutes.listAbsenceTotals, async (transaction, { params }) => {
    const student = await getVisibleStudent(transaction.db, params.studentId);
    return createSinglePage(await listAbsenceTotals(transaction, student.id));
  });
}

function registerHomeworkRoutes(app: FastifyInstance): void {
  registerRoute(app, homeworkRoutes.createHomework, async (transaction, { params, body }) => ({
    id: await createHomework(transaction, params, body),
  }));

  registerRoute(app, homeworkRoutes.getHomework, ({ db }, { params }) => getHomework(db, params.homeworkId));

  registerRoute(app, homeworkRoutes.updateHomework, (transaction, { params, body }) =>
    updateHomework(transaction, params.homeworkId, body),
  );

  registerRoute(app, homeworkRoutes.deleteHomework, ({ db }, { params }) =>
    deleteHomework(db, params.homeworkId),
  );

  registerRoute(app, homeworkRoutes.listStudentHomework, async (transaction, { params, query }) => {
    const student = await getVisibleStudent(transaction.db, params.studentId);
    return listStudentHomework(transaction, student.id, query);
  });

  registerRoute(app, homeworkRoutes.setCompletion, (transaction, { params, body }) =>
    setCompletion(transaction, params.homeworkId, body.isDone),
  );
}

export function registerSchoolRoutes(app: FastifyInstance): void {
  registerLessonRoutes(app);
  registerAttendanceRoutes(app);
  registerHomeworkRoutes(app);
}
