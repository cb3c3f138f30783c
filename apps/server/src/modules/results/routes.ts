import type { FastifyInstance } from 'fastify';
import { resultRoutes } from '@netrota/core/api/results';
import { createSinglePage } from '../../db/pagination';
import { registerRoute } from '../../http/registerRoute';
import { getVisibleStudent } from '../users/getVisibleStudent';
import { getProgressReport } from './progressReport';
import { listResults, listTopicHistory } from './queries';
import { registerStudentRead } from './registerStudentRead';
import { getResultDetail } from './resultDetail';

export function registerResultRoutes(app: FastifyInstance): void {
  registerStudentRead(app, resultRoutes.listResults, async (db, { params }) =>
    createSinglePage(await listResults(db, params.studentId)),
  );

  registerStudentRead(app, resultRoutes.getResult, (db, { params }) => getResultDetail(db, params));

  registerStudentRead(app, resultRoutes.getProgress, (db, { params, query }) =>
    getProgressReport(db, params.studentId, query),
  );

  registerRoute(app, resultRoutes.listTopicHistory, async ({ db }, { params }) => {
    const student = await getVisibleStudent(db, params.studentId);
    return createSinglePage(await listTopicHistory(db, student.id, params.topicId));
  });
}
