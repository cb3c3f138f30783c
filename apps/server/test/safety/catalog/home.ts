import { healthRoutes } from '@netrota/core/api/health';
import { homeRoutes } from '@netrota/core/api/home';
import { ADMINS, STUDENT_READERS, TEACHERS } from '../support/callers';
import { defineExample } from '../support/example';

export const homeExamples = [
  defineExample(healthRoutes.getHealth, ['anonymous']),
  defineExample(homeRoutes.getStudentHome, STUDENT_READERS),
  defineExample(homeRoutes.getTeacherHome, TEACHERS),
  defineExample(homeRoutes.getAdminHome, ADMINS),
];
