import type { FastifyInstance } from 'fastify';
import { reportRoutes } from '@netrota/core/api/reports';
import { registerDownloadRoute } from '../../http/registerDownloadRoute';
import { readProgressHandouts, readResultHandouts } from './handouts';
import { issueInviteSlips } from './inviteSlips';
import { renderInviteSlips } from './pages/renderInviteSlips';
import { renderProgressReport } from './pages/renderProgressReport';
import { renderResultReport } from './pages/renderResultReport';
import { getReportStudent, listClassParticipants, listClassStudents } from './queries';

export function registerReportRoutes(app: FastifyInstance): void {
  registerDownloadRoute(app, reportRoutes.getResultPdf, async (runTransaction, { params }) => {
    const report = await runTransaction(async (transaction) => {
      const student = await getReportStudent(transaction.db, params.studentId);
      return readResultHandouts(transaction, [student], params.examId);
    });
    return { fileName: 'result.pdf', content: await renderResultReport(report) };
  });

  registerDownloadRoute(app, reportRoutes.getClassResultPdf, async (runTransaction, { params }) => {
    const report = await runTransaction(async (transaction) =>
      readResultHandouts(transaction, await listClassParticipants(transaction.db, params), params.examId),
    );
    return { fileName: 'class-results.pdf', content: await renderResultReport(report) };
  });

  registerDownloadRoute(app, reportRoutes.getProgressPdf, async (runTransaction, { params, query }) => {
    const report = await runTransaction(async (transaction) =>
      readProgressHandouts(transaction, [await getReportStudent(transaction.db, params.studentId)], query),
    );
    return { fileName: 'progress.pdf', content: await renderProgressReport(report, query) };
  });

  registerDownloadRoute(app, reportRoutes.getClassProgressPdf, async (runTransaction, { params, query }) => {
    const report = await runTransaction(async (transaction) =>
      readProgressHandouts(transaction, await listClassStudents(transaction.db, params.classId), query),
    );
    return { fileName: 'class-progress.pdf', content: await renderProgressReport(report, query) };
  });

  registerDownloadRoute(app, reportRoutes.issueInviteSlips, async (runTransaction, { params }) => {
    const report = await runTransaction((transaction) =>
      issueInviteSlips(transaction, app.dependencies, params.classId),
    );
    return { fileName: 'invite-slips.pdf', content: await renderInviteSlips(report) };
  });
}
