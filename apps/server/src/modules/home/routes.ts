import type { FastifyInstance } from 'fastify';
import { homeRoutes } from '@netrota/core/api/home';
import { registerRoute } from '../../http/registerRoute';
import { listExams } from '../exams/queries';
import { selectLatestResults } from '../results/latestResults';
import { listResults } from '../results/queries';
import { getVisibleStudent } from '../users/getVisibleStudent';

export function registerHomeRoutes(app: FastifyInstance): void {
  for (const route of [homeRoutes.getTeacherHome, homeRoutes.getAdminHome]) {
    registerRoute(app, route, async ({ db, user }) => ({
      recentExams: (await listExams(db, user.institutionId, { limit: 3 })).items,
    }));
  }
  registerRoute(app, homeRoutes.getStudentHome, async ({ db }, { params }) => {
    const student = await getVisibleStudent(db, params.studentId);
    return { latestResults: selectLatestResults(await listResults(db, student.id)) };
  });
}
