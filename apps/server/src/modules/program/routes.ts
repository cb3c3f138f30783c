import type { FastifyInstance } from 'fastify';
import { programRoutes } from '@netrota/core/api/program';
import { priorityRoutes } from '@netrota/core/api/programPriorities';
import { createSinglePage } from '../../db/pagination';
import { registerRoute } from '../../http/registerRoute';
import { getVisibleStudent } from '../users/getVisibleStudent';
import { listClassPrograms } from './completions';
import { listPriorities } from './priorities';
import { getProgram } from './queries';
import { saveProgram } from './saveProgram';
import { updateTask } from './updateTask';

export function registerProgramRoutes(app: FastifyInstance): void {
  registerRoute(app, priorityRoutes.listPriorities, async ({ db }, { params }) =>
    createSinglePage(await listPriorities(db, await getVisibleStudent(db, params.studentId))),
  );

  registerRoute(app, programRoutes.getProgram, async (transaction, { params }) =>
    getProgram(transaction, await getVisibleStudent(transaction.db, params.studentId), params.weekStart),
  );

  registerRoute(app, programRoutes.saveProgram, async (transaction, { params, body }) => {
    const student = await getVisibleStudent(transaction.db, params.studentId);
    await saveProgram(transaction, student.id, params.weekStart, body);
    return getProgram(transaction, student, params.weekStart);
  });

  registerRoute(app, programRoutes.updateTask, (transaction, { params, body }) =>
    updateTask(transaction, params.taskId, body),
  );

  registerRoute(app, programRoutes.listClassPrograms, async (transaction, { params }) =>
    createSinglePage(await listClassPrograms(transaction, params.classId, params.weekStart)),
  );
}
