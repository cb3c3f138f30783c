import { STAFF_ROLES, USER_ROLES } from '../domain/users';
import { classParamsSchema } from './classes';
import { reportScopeSchema } from './results';
import { defineRoute } from './route';
import { idSchema, studentParamsSchema } from './schemas';

const PDF_MIME_TYPE = 'application/pdf';

export const reportErrorStatuses = {
  report_exam_unpublished: 409,
  report_has_no_results: 409,
  class_has_no_pending_users: 409,
} as const;

export const reportRoutes = {
  getResultPdf: defineRoute({
    method: 'GET',
    path: '/students/:studentId/results/:examId/pdf',
    summary: "Download a student's result in a published exam",
    access: USER_ROLES,
    fileMimeType: PDF_MIME_TYPE,
    params: studentParamsSchema.extend({ examId: idSchema }),
  }),
  getProgressPdf: defineRoute({
    method: 'GET',
    path: '/students/:studentId/progress/pdf',
    summary: "Download a student's progress report",
    access: USER_ROLES,
    fileMimeType: PDF_MIME_TYPE,
    params: studentParamsSchema,
    query: reportScopeSchema,
  }),
  getClassResultPdf: defineRoute({
    method: 'GET',
    path: '/classes/:classId/results/:examId/pdf',
    summary: "Download a class's results in a published exam, each student starting a page",
    access: STAFF_ROLES,
    fileMimeType: PDF_MIME_TYPE,
    params: classParamsSchema.extend({ examId: idSchema }),
  }),
  getClassProgressPdf: defineRoute({
    method: 'GET',
    path: '/classes/:classId/progress/pdf',
    summary: "Download a class's progress reports, each student starting a page",
    access: STAFF_ROLES,
    fileMimeType: PDF_MIME_TYPE,
    params: classParamsSchema,
    query: reportScopeSchema,
  }),
  issueInviteSlips: defineRoute({
    method: 'POST',
    path: '/classes/:classId/invite-slips',
    summary: "Replace the invite codes of a class's pending students and parents, and download them as slips",
    access: ['admin'],
    fileMimeType: PDF_MIME_TYPE,
    params: classParamsSchema,
  }),
};
