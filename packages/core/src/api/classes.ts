import { z } from 'zod';
import { EXAM_TRACKS, STUDY_FIELDS } from '../domain/curriculum';
import { STAFF_ROLES } from '../domain/users';
import { userSummarySchema } from './people';
import { defineRoute } from './route';
import { createPageSchema, idSchema } from './schemas';

export const classParamsSchema = z.object({ classId: idSchema });

const classSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  gradeLevel: z.number(),
  examTrack: z.enum(EXAM_TRACKS),
  studentCount: z.number(),
  teacherIds: z.array(z.string()),
});
export type ClassSummary = z.output<typeof classSummarySchema>;

const classStudentSchema = userSummarySchema
  .pick({ id: true, fullName: true, studentNumber: true, status: true })
  .extend({ examTrack: z.enum(EXAM_TRACKS).nullable(), studyField: z.enum(STUDY_FIELDS).nullable() });
export type ClassStudent = z.output<typeof classStudentSchema>;

const classDetailSchema = classSummarySchema.extend({
  students: z.array(classStudentSchema),
  teachers: z.array(userSummarySchema.pick({ id: true, fullName: true })),
});
export type ClassDetail = z.output<typeof classDetailSchema>;

export const classRoutes = {
  listClasses: defineRoute({
    method: 'GET',
    path: '/classes',
    summary: 'List all classes by grade and name; a teacher gets their own',
    access: STAFF_ROLES,
    response: createPageSchema(classSummarySchema),
  }),
  getClass: defineRoute({
    method: 'GET',
    path: '/classes/:classId',
    summary: 'Get a class with its teachers and its students who are not deactivated',
    access: STAFF_ROLES,
    params: classParamsSchema,
    response: classDetailSchema,
  }),
};
