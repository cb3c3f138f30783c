import { z } from 'zod';
import { STAFF_ROLES, USER_ROLES } from '../domain/users';
import { defineRoute } from './route';
import {
  clientIdSchema,
  createdSchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
  pageQuerySchema,
  studentParamsSchema,
} from './schemas';
import { classMemberSchema, homeworkSchema, lessonParamsSchema } from './schoolLessons';

const MAX_DETAILS_LENGTH = 2000;

const homeworkParamsSchema = z.object({ homeworkId: idSchema });

export const homeworkFieldsSchema = z.object({
  title: nameSchema,
  details: createTextSchema(MAX_DETAILS_LENGTH, 0),
  dueDate: dateSchema,
});
export type HomeworkFields = z.output<typeof homeworkFieldsSchema>;

const homeworkDetailSchema = homeworkSchema.extend({
  slotId: z.string(),
  lessonDate: z.string(),
  classId: z.string(),
  className: z.string(),
  subjectId: z.string(),
  students: z.array(classMemberSchema),
  doneBy: z.array(z.string()),
});
export type HomeworkDetail = z.output<typeof homeworkDetailSchema>;

const studentHomeworkSchema = homeworkSchema.extend({ subjectId: z.string(), isDone: z.boolean() });
export type StudentHomework = z.output<typeof studentHomeworkSchema>;

export const homeworkRoutes = {
  createHomework: defineRoute({
    method: 'POST',
    path: '/schedule-slots/:slotId/lessons/:date/homework',
    summary: "Assign homework to a lesson's class",
    access: STAFF_ROLES,
    params: lessonParamsSchema,
    body: homeworkFieldsSchema.extend({ id: clientIdSchema }),
    response: createdSchema,
  }),
  getHomework: defineRoute({
    method: 'GET',
    path: '/homework/:homeworkId',
    summary: 'Get homework with its students and who has done it',
    access: STAFF_ROLES,
    params: homeworkParamsSchema,
    response: homeworkDetailSchema,
  }),
  updateHomework: defineRoute({
    method: 'PUT',
    path: '/homework/:homeworkId',
    summary: 'Edit homework',
    access: STAFF_ROLES,
    params: homeworkParamsSchema,
    body: homeworkFieldsSchema,
  }),
  deleteHomework: defineRoute({
    method: 'DELETE',
    path: '/homework/:homeworkId',
    summary: 'Delete homework',
    access: STAFF_ROLES,
    params: homeworkParamsSchema,
  }),
  listStudentHomework: defineRoute({
    method: 'GET',
    path: '/students/:studentId/homework',
    summary: "List a student's homework: what is due soonest first, then past homework",
    access: USER_ROLES,
    params: studentParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(studentHomeworkSchema),
  }),
  setCompletion: defineRoute({
    method: 'PUT',
    path: '/homework/:homeworkId/completion',
    summary: "Mark the student's homework as done or not done",
    access: ['student'],
    params: homeworkParamsSchema,
    body: z.object({ isDone: z.boolean() }),
  }),
};
