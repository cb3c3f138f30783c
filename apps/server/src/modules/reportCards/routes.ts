import type { FastifyInstance } from 'fastify';
import { reportCardRoutes } from '@netrota/core/api/reportCards';
import { createSinglePage } from '../../db/pagination';
import { registerRoute } from '../../http/registerRoute';
import { getVisibleStudent } from '../users/getVisibleStudent';
import { deleteReportCard, listReportCards } from './queries';
import { saveReportCards } from './saveReportCards';

export function registerReportCardRoutes(app: FastifyInstance): void {
  registerRoute(app, reportCardRoutes.listReportCards, async ({ db }, { params }) => {
    const student = await getVisibleStudent(db, params.studentId);
    return { ...createSinglePage(await listReportCards(db, student.id)), examTrack: student.examTrack };
  });

  registerRoute(
    app,
    reportCardRoutes.saveReportCard,
    async ({ db }, { params: { studentId, termId }, body }) => {
      const { institutionId } = await getVisibleStudent(db, studentId);
      await saveReportCards(db, { institutionId, termId }, [{ studentId, grades: body.grades }]);
    },
  );

  registerRoute(app, reportCardRoutes.deleteReportCard, async ({ db }, { params }) => {
    const student = await getVisibleStudent(db, params.studentId);
    await deleteReportCard(db, student.id, params.termId);
  });
}
