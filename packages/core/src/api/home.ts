import { z } from 'zod';
import { USER_ROLES } from '../domain/users';
import { examSummarySchema } from './exams';
import { latestResultSchema } from './results';
import { defineRoute } from './route';
import { studentParamsSchema } from './schemas';

const studentHomeSchema = z.object({
  latestResults: z.array(latestResultSchema),
});
export type StudentHome = z.output<typeof studentHomeSchema>;

const staffHomeSchema = z.object({ recentExams: z.array(examSummarySchema) });

export const homeRoutes = {
  getTeacherHome: defineRoute({
    method: 'GET',
    path: '/teacher/home',
    summary: "Get everything on a teacher's home screen",
    access: ['teacher'],
    response: staffHomeSchema,
  }),
  getAdminHome: defineRoute({
    method: 'GET',
    path: '/admin/home',
    summary: "Get everything on an admin's home screen",
    access: ['admin'],
    response: staffHomeSchema,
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
