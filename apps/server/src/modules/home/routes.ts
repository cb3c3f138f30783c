import type { FastifyInstance } from 'fastify';
import type { ExamSummary } from '@netrota/core/api/exams';
import { homeRoutes } from '@netrota/core/api/home';
import type { UserTransaction } from '../../db/runUserTransaction';
import { registerRoute } from '../../http/registerRoute';
import { getAccountSummary } from '../account/homeSummary';
import { getAnalyticsSummary } from '../analytics/homeSummary';
import { listExams } from '../exams/queries';
import { getInstitutionSummary } from '../institution/homeSummary';
import { getNotificationSummary } from '../notifications/homeSummary';
import { getProgramSummary } from '../program/homeSummary';
import { getQuizSummary } from '../quizzes/homeSummary';
import { getReportCardSummary } from '../reportCards/homeSummary';
import { selectLatestResults } from '../results/latestResults';
import { listResults } from '../results/queries';
import {
  getSchoolAdminSummary,
  getSchoolStudentSummary,
  getSchoolTeacherSummary,
} from '../school/homeSummary';
import { getVisibleStudent } from '../users/getVisibleStudent';

const RECENT_EXAM_COUNT = 3;

async function listRecentExams({ db, user }: UserTransaction): Promise<ExamSummary[]> {
  return (await listExams(db, user.institutionId, { limit: RECENT_EXAM_COUNT })).items;
}

/** Each home screen loads with one request, which collects a summary from each area. */
export function registerHomeRoutes(app: FastifyInstance): void {
  registerRoute(app, homeRoutes.getStudentHome, async (transaction, { params }) => {
    const student = await getVisibleStudent(transaction.db, params.studentId);
    return {
      latestResults: selectLatestResults(await listResults(transaction.db, student.id)),
      notifications: await getNotificationSummary(transaction),
      program: await getProgramSummary(transaction, student),
      quizzes: await getQuizSummary(transaction, student),
      reportCards: await getReportCardSummary(transaction, student),
      school: await getSchoolStudentSummary(transaction, student),
    };
  });

  registerRoute(app, homeRoutes.getTeacherHome, async (transaction) => ({
    recentExams: await listRecentExams(transaction),
    analytics: await getAnalyticsSummary(transaction),
    notifications: await getNotificationSummary(transaction),
    school: await getSchoolTeacherSummary(transaction),
  }));

  registerRoute(app, homeRoutes.getAdminHome, async (transaction) => ({
    recentExams: await listRecentExams(transaction),
    account: await getAccountSummary(transaction),
    analytics: await getAnalyticsSummary(transaction),
    institution: await getInstitutionSummary(transaction),
    notifications: await getNotificationSummary(transaction),
    school: await getSchoolAdminSummary(transaction),
  }));
}
