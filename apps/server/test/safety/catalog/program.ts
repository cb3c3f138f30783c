import { randomUUID } from 'node:crypto';
import { programRoutes } from '@netrota/core/api/program';
import { priorityRoutes } from '@netrota/core/api/programPriorities';
import { CLASS_STAFF, STUDENT_READERS } from '../support/callers';
import { defineExample } from '../support/example';

const TASK = { kind: 'questions', subjectId: 'lgs_math', targetQuestions: 30 };

export const programExamples = [
  defineExample(priorityRoutes.listPriorities, STUDENT_READERS),
  defineExample(programRoutes.getProgram, STUDENT_READERS),
  defineExample(programRoutes.listClassPrograms, CLASS_STAFF),
  // Saving an unchanged program writes nothing, so each request has a new note.
  defineExample(programRoutes.saveProgram, ['guidanceTeacher'], ({ keys, users }) => ({
    body: {
      tasks: [{ ...TASK, day: keys.weekStart, note: randomUUID() }],
      copyStudentIds: [users.classmate.id],
    },
  })),
  defineExample(programRoutes.updateTask, ['student'], ({ now }) => ({
    body: { status: 'done', changedAt: now.toISOString() },
  })),
];
