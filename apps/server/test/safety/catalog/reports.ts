import { reportRoutes } from '@netrota/core/api/reports';
import { CLASS_STAFF, STUDENT_READERS } from '../support/callers';
import { defineExample } from '../support/example';
import { createScopeInput } from './results';

export const reportExamples = [
  defineExample(reportRoutes.getResultPdf, STUDENT_READERS),
  defineExample(reportRoutes.getProgressPdf, STUDENT_READERS, createScopeInput),
  defineExample(reportRoutes.getClassResultPdf, CLASS_STAFF),
  defineExample(reportRoutes.getClassProgressPdf, CLASS_STAFF, createScopeInput),
  defineExample(reportRoutes.issueInviteSlips, ['admin']),
];
