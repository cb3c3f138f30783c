import { z } from 'zod';
import { USER_ROLES } from '../domain/users';
import { accountSummarySchema } from './account';
import { analyticsSummarySchema } from './analytics';
import { examSummarySchema } from './exams';
import { institutionSummarySchema } from './institution';
import { notificationSummarySchema } from './notifications';
import { programSummarySchema } from './program';
import { quizSummarySchema } from './quizzes';
import { reportCardSummarySchema } from './reportCards';
import { latestResultSchema } from './results';
import { defineRoute } from './route';
import { studentParamsSchema } from './schemas';
import { schoolAdminSummarySchema, schoolStudentSummarySchema, schoolTeacherSummarySchema } from './school';

const studentHomeSchema = z.object({
  latestResults: z.array(latestResultSchema),
  notifications: notificationSummarySchema,
  program: programSummarySchema,
  quizzes: quizSummarySchema,
  reportCards: reportCardSummarySchema,
  school: schoolStudentSummarySchema,
});

const staffHomeSchema = z.object({
  recentExams: z.array(examSummarySchema),
  analytics: analyticsSummarySchema,
  notifications: notificationSummarySchema,
});

const teacherHomeSchema = staffHomeSchema.extend({ school: schoolTeacherSummarySchema });

const adminHomeSchema = staffHomeSchema.extend({
  account: accountSummarySchema,
  institution: institutionSummarySchema,
  school: schoolAdminSummarySchema,
});

export const homeRoutes = {
  getTeacherHome: defineRoute({
    method: 'GET',
    path: '/teacher/home',
    summary: "Get everything on a teacher's home screen",
    access: ['teacher'],
    response: teacherHomeSchema,
  }),
  getAdminHome: defineRoute({
    method: 'GET',
    path: '/admin/home',
    summary: "Get everything on an admin's home screen",
    access: ['admin'],
    response: adminHomeSchema,
  }),
  getStudentHome: defineRoute({
    method: 'GET',
    path: '/students/:studentId/home',
    summary: "Get everything on a student's home screen, or on a parent's for that child",
    access: USER_ROLES,
    params: studentParamsSchema,
    response: studentHomeSchema,
  }),
};
