import type { FastifyInstance } from 'fastify';
import { analyticsRoutes } from '@netrota/core/api/analytics';
import { classAnalyticsRoutes } from '@netrota/core/api/analyticsClasses';
import { registerRoute } from '../../http/registerRoute';
import { listClassAverages } from './classAverages';
import { getClassReport } from './classReport';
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
}
