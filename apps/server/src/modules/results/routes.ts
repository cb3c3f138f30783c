import type { FastifyInstance } from 'fastify';
import { resultRoutes } from '@netrota/core/api/results';
import { createSinglePage } from '../../db/pagination';
import { registerRoute } from '../../http/registerRoute';
import { getVisibleStudent } from '../users/getVisibleStudent';
import { getProgressReport } from './progressReport';
import { listResults, listTopicHistory } from './queries';
import { getResultDetail } from './resultDetail';

export function registerResultRoutes(app: FastifyInstance): void {
  registerRoute(app, resultRoutes.listResults, async ({ db }, { params }) => {
    const student = await getVisibleStudent(db, params.studentId);
    return createSinglePage(await listResults(db, student.id));
  });

  registerRoute(app, resultRoutes.getResult, async ({ db }, { params }) => {
    const student = await getVisibleStudent(db, params.studentId);
    return getResultDetail(db, student, params.examId);
  });

  registerRoute(app, resultRoutes.getProgress, async ({ db }, { params, query }) => {
    const student = await getVisibleStudent(db, params.studentId);
    return getProgressReport(db, student.id, query);
  });

  registerRoute(app, resultRoutes.listTopicHistory, async ({ db }, { params }) => {
    const student = await getVisibleStudent(db, params.studentId);
    return createSinglePage(await listTopicHistory(db, student.id, params.topicId));
  });
}
