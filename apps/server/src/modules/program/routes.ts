import type { FastifyInstance } from 'fastify';
import { priorityRoutes } from '@netrota/core/api/programPriorities';
import { createSinglePage } from '../../db/pagination';
import { registerRoute } from '../../http/registerRoute';
import { getVisibleStudent } from '../users/getVisibleStudent';
import { listPriorities } from './priorities';

export function registerProgramRoutes(app: FastifyInstance): void {
  registerRoute(app, priorityRoutes.listPriorities, async ({ db }, { params }) =>
    createSinglePage(await listPriorities(db, await getVisibleStudent(db, params.studentId))),
  );
}
