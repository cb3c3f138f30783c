import { z } from 'zod';
import { EXAM_TRACKS } from '../domain/curriculum';
import { getWeekday } from '../domain/dates';
import {
  MAX_TASK_NOTE_LENGTH,
  MAX_TASK_QUESTION_COUNT,
  MAX_WEEK_TASK_COUNT,
  STORED_TASK_STATUSES,
  TASK_KINDS,
  TASK_STATUSES,
} from '../domain/program';
import { STAFF_ROLES, USER_ROLES } from '../domain/users';
import { prioritySchema, studyItemSchema } from './programPriorities';
import { defineRoute } from './route';
import {
  createPageSchema,
  createRuleOptions,
  createTextSchema,
  dateSchema,
  hasUniqueValues,
  idSchema,
  instantSchema,
  studentParamsSchema,
  subjectIdSchema,
  topicIdSchema,
} from './schemas';

export const MAX_COPY_STUDENT_COUNT = 200;
const MAX_TASK_ID_LENGTH = 100;

export const programErrorStatuses = { day_outside_week: 400, program_changed: 409 } as const;

const weekStartSchema = dateSchema.refine((date) => getWeekday(date) === 1, createRuleOptions('not_monday'));
const programParamsSchema = studentParamsSchema.extend({ weekStart: weekStartSchema });
const questionCountSchema = z.int().min(0).max(MAX_TASK_QUESTION_COUNT);

export const taskFieldsSchema = z.object({
  kind: z.enum(TASK_KINDS),
  targetQuestions: questionCountSchema.default(0),
  note: createTextSchema(MAX_TASK_NOTE_LENGTH, 0)
    .nullish()
    .transform((note) => note || null),
});

const taskInputSchema = taskFieldsSchema.extend({
  id: createTextSchema(MAX_TASK_ID_LENGTH)
    .toLowerCase()
    .optional()
    .describe("A stored task's id keeps its status; any other id is replaced"),
  day: dateSchema,
  subjectId: subjectIdSchema,
  topicId: topicIdSchema.nullable().default(null),
});
export type TaskInput = z.output<typeof taskInputSchema>;

const programInputSchema = z.object({
  tasks: z
    .array(taskInputSchema)
    .max(MAX_WEEK_TASK_COUNT)
    .refine(
      (tasks) => hasUniqueValues(tasks.flatMap((task) => task.id ?? [])),
      createRuleOptions('duplicate_value'),
    ),
  version: z.int32().min(0).optional().describe('The version that the edit started from'),
  copyStudentIds: z
    .array(idSchema)
    .max(MAX_COPY_STUDENT_COUNT)
    .default([])
    .describe('Other students whose week is replaced by the same tasks'),
});
export type ProgramInput = z.output<typeof programInputSchema>;

const taskProgressSchema = z.object({
  status: z.enum(STORED_TASK_STATUSES),
  solved: questionCountSchema.nullable().default(null),
  changedAt: instantSchema,
});
export type TaskProgress = z.output<typeof taskProgressSchema>;

const programTaskSchema = studyItemSchema.extend({
  id: z.string(),
  day: z.string(),
  kind: z.enum(TASK_KINDS),
  targetQuestions: z.number(),
  note: z.string().nullable(),
  status: z.enum(TASK_STATUSES),
  solved: z.number().nullable(),
  changedAt: z.string().nullable(),
});
export type ProgramTask = z.output<typeof programTaskSchema>;

const studyProgramSchema = z.object({
  id: z.string().nullable().describe('`null`, with version 0, for a week that was never saved'),
  studentId: z.string(),
  classId: z.string().nullable(),
  examTrack: z.enum(EXAM_TRACKS).nullable(),
  authorId: z.string().nullable(),
  authorName: z.string().nullable(),
  weekStart: z.string(),
  version: z.number(),
  tasks: z.array(programTaskSchema),
});
export type StudyProgram = z.output<typeof studyProgramSchema>;

const classProgramSchema = z.object({
  studentId: z.string(),
  fullName: z.string(),
  taskCount: z.number().describe('0 for a student without a program'),
  doneCount: z.number(),
  missedCount: z.number(),
});
export type ClassProgram = z.output<typeof classProgramSchema>;

export const programSummarySchema = z.object({
  week: studyProgramSchema,
  topPriority: prioritySchema.nullable(),
});
export type ProgramSummary = z.output<typeof programSummarySchema>;

export const programRoutes = {
  getProgram: defineRoute({
    method: 'GET',
    path: '/students/:studentId/programs/:weekStart',
    summary: "Get a student's study program for a week",
    access: USER_ROLES,
    params: programParamsSchema,
    response: studyProgramSchema,
  }),
  saveProgram: defineRoute({
    method: 'PUT',
    path: '/students/:studentId/programs/:weekStart',
    summary: "Replace a week's tasks, as a guidance teacher",
    access: ['teacher'],
    params: programParamsSchema,
    body: programInputSchema,
    response: studyProgramSchema,
  }),
  updateTask: defineRoute({
    method: 'PATCH',
    path: '/program-tasks/:taskId',
    summary: "Set a task's status and solved count, unless a later change is stored",
    access: ['student'],
    params: z.object({ taskId: idSchema }),
    body: taskProgressSchema,
    response: programTaskSchema,
  }),
  listClassPrograms: defineRoute({
    method: 'GET',
    path: '/classes/:classId/programs/:weekStart',
    summary: "List a class's students with the completion of their week",
    access: STAFF_ROLES,
    params: z.object({ classId: idSchema, weekStart: weekStartSchema }),
    response: createPageSchema(classProgramSchema),
  }),
};
