import { randomUUID } from 'node:crypto';
import { classRoutes } from '@netrota/core/api/classes';
import { ADMINS, CLASS_STAFF, TEACHERS } from '../support/callers';
import { defineExample } from '../support/example';
import type { ExampleContext } from '../support/exampleContext';

const createClassFields = () => ({ name: randomUUID(), gradeLevel: 8 });

export function createClass({ createResource }: ExampleContext) {
  return createResource('admin', '/classes', createClassFields());
}

export const classExamples = [
  defineExample(classRoutes.listClasses, [...ADMINS, ...TEACHERS]),
  defineExample(classRoutes.getClass, CLASS_STAFF),
  defineExample(classRoutes.createClass, ['admin'], async ({ createUser }) => ({
    body: { ...createClassFields(), teacherIds: [(await createUser({ role: 'teacher' })).id] },
  })),
  defineExample(classRoutes.updateClass, ['admin'], async (context) => ({
    params: { classId: await createClass(context) },
    body: { gradeLevel: 7, teacherIds: [(await context.createUser({ role: 'teacher' })).id] },
  })),
  defineExample(classRoutes.deleteClass, ['admin'], async (context) => ({
    params: { classId: await createClass(context) },
  })),
  defineExample(classRoutes.moveStudents, ['admin'], async (context) => ({
    params: { classId: await createClass(context) },
    body: { studentIds: [(await context.createUser({ role: 'student', examTrack: 'LGS' })).id] },
  })),
];
