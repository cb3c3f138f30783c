import { z } from 'zod';
import { EXAM_TRACKS, STUDY_FIELDS } from '../domain/curriculum';
import { GRADUATE_GRADE_LEVEL, STAFF_ROLES } from '../domain/users';
import { selectedUserIdsSchema, userSummarySchema } from './people';
import { defineRoute } from './route';
import { clientIdSchema, createdSchema, createPageSchema, idSchema, nameSchema } from './schemas';

const MAX_CLASS_TEACHER_COUNT = 100;

export const classParamsSchema = z.object({ classId: idSchema });

export const classFieldsSchema = z.object({
  name: nameSchema,
  gradeLevel: z.int().min(1).max(GRADUATE_GRADE_LEVEL),
  examTrack: z.enum(EXAM_TRACKS),
  teacherIds: z.array(idSchema).max(MAX_CLASS_TEACHER_COUNT),
});
export type ClassFields = z.output<typeof classFieldsSchema>;

const newClassSchema = classFieldsSchema
  .partial({ examTrack: true, teacherIds: true })
  .extend({ id: clientIdSchema });
export type NewClass = z.output<typeof newClassSchema>;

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
  createClass: defineRoute({
    method: 'POST',
    path: '/classes',
    summary: "Create a class; its track defaults to its grade's",
    access: ['admin'],
    body: newClassSchema,
    response: createdSchema,
  }),
  updateClass: defineRoute({
    method: 'PATCH',
    path: '/classes/:classId',
    summary: 'Edit a class or replace its teachers',
    access: ['admin'],
    params: classParamsSchema,
    body: classFieldsSchema.partial(),
  }),
  deleteClass: defineRoute({
    method: 'DELETE',
    path: '/classes/:classId',
    summary: 'Delete a class that has no students',
    access: ['admin'],
    params: classParamsSchema,
  }),
  moveStudents: defineRoute({
    method: 'POST',
    path: '/classes/:classId/students',
    summary: 'Move students into the class and onto its track',
    access: ['admin'],
    params: classParamsSchema,
    body: z.object({ studentIds: selectedUserIdsSchema }),
  }),
};
