import { analyticsRoutes } from '@netrota/core/api/analytics';
import { classAnalyticsRoutes } from '@netrota/core/api/analyticsClasses';
import { ADMINS, CLASS_STAFF, STUDENT_READERS, TEACHERS } from '../support/callers';
import { defineExample } from '../support/example';
import { createScopeInput } from './results';

export const analyticsExamples = [
  defineExample(analyticsRoutes.getStudentOverview, CLASS_STAFF),
  defineExample(analyticsRoutes.listMissedLessons, STUDENT_READERS),
  defineExample(analyticsRoutes.listFollowUps, [...ADMINS, ...TEACHERS]),
  defineExample(classAnalyticsRoutes.listClassAverages, [...ADMINS, ...TEACHERS]),
  defineExample(classAnalyticsRoutes.getClassProgress, CLASS_STAFF, createScopeInput),
];
