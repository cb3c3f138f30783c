import type { FastifyInstance } from 'fastify';
import { examRoutes } from '@netrota/core/api/exams';
import { createSinglePage } from '../../db/pagination';
import { registerRoute } from '../../http/registerRoute';
import { getExam, listExams, listParticipants } from './queries';
import { deleteResult, enterResult } from './resultEntry';
import { createExam, deleteExam, updateExam } from './service';

export function registerExamRoutes(app: FastifyInstance): void {
  registerRoute(app, examRoutes.listExams, ({ db, user }, { query }) =>
    listExams(db, user.institutionId, query),
  );

  registerRoute(app, examRoutes.createExam, async ({ db, user }, { body }) => ({
    id: await createExam(db, user.institutionId, body),
  }));

  registerRoute(app, examRoutes.getExam, ({ db }, { params }) => getExam(db, params.examId));

  registerRoute(app, examRoutes.updateExam, (transaction, { params, body }) =>
    updateExam(transaction, params.examId, body),
  );

  registerRoute(app, examRoutes.deleteExam, ({ db }, { params }) => deleteExam(db, params.examId));

  registerRoute(app, examRoutes.listParticipants, async ({ db }, { params }) =>
    createSinglePage(await listParticipants(db, await getExam(db, params.examId))),
  );

  registerRoute(app, examRoutes.saveResult, (transaction, { params, body }) =>
    enterResult(transaction, params, body),
  );

  registerRoute(app, examRoutes.deleteResult, ({ db }, { params }) => deleteResult(db, params));
}
