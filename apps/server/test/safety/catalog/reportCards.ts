import { reportCardRoutes } from '@netrota/core/api/reportCards';
import { STUDENT_READERS } from '../support/callers';
import { defineExample } from '../support/example';

const REPORT_CARD = { grades: [{ subjectName: 'Matematik', score: 92.5 }] };

export const reportCardExamples = [
  defineExample(reportCardRoutes.listReportCards, STUDENT_READERS),
  defineExample(reportCardRoutes.saveReportCard, ['admin'], () => ({ body: REPORT_CARD })),
  defineExample(reportCardRoutes.deleteReportCard, ['admin'], async ({ sendSetupRequest, keys }) => {
    const path = `/students/${keys.studentId}/report-cards/${keys.termId}`;
    await sendSetupRequest('admin', 'PUT', path, REPORT_CARD);
    return {};
  }),
];
