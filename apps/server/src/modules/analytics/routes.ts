import type { FastifyInstance } from 'fastify';
import { analyticsRoutes } from '@netrota/core/api/analytics';
import { classAnalyticsRoutes } from '@netrota/core/api/analyticsClasses';
import { createSinglePage } from '../../db/pagination';
import { registerRoute } from '../../http/registerRoute';
import { getVisibleStudent } from '../users/getVisibleStudent';
import { listClassAverages } from './classAverages';
import { getClassReport } from './classReport';
import { listFollowUps } from './followUps';
import { listMissedLessons } from './missedLessons';
import { getStudentOverview } from './studentOverview';

export function registerAnalyticsRoutes(app: FastifyInstance): void {
  registerRoute(app, classAnalyticsRoutes.listClassAverages, (transaction, { query }) =>
    listClassAverages(transaction, query),
  );

  registerRoute(app, classAnalyticsRoutes.getClassProgress, (transaction, { params, query }) =>
    getClassReport(transaction, params.classId, query),
  );

  registerRoute(app, analyticsRoutes.getStudentOverview, (transaction, { params }) =>
    getStudentOverview(transaction, params.studentId),
  );

  registerRoute(app, analyticsRoutes.listMissedLessons, async ({ db }, { params }) => {
    const student = await getVisibleStudent(db, params.studentId);
    return createSinglePage(await listMissedLessons(db, student.id));
  });

  registerRoute(app, analyticsRoutes.listFollowUps, async (transaction) =>
    createSinglePage(await listFollowUps(transaction)),
  );
}
