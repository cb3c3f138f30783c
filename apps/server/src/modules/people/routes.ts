import type { FastifyInstance } from 'fastify';
import { classRoutes } from '@netrota/core/api/classes';
import { userRoutes } from '@netrota/core/api/people';
import { createSinglePage } from '../../db/pagination';
import { registerRoute } from '../../http/registerRoute';
import { getClassDetail, listClasses } from './classQueries';
import { listTeachers, listUsers } from './userQueries';

export function registerPeopleRoutes(app: FastifyInstance): void {
  registerRoute(app, userRoutes.listUsers, ({ db, user }, { query }) =>
    listUsers(db, user.institutionId, query),
  );

  registerRoute(app, userRoutes.listTeachers, async ({ db, user }) =>
    createSinglePage(await listTeachers(db, user.institutionId)),
  );

  registerRoute(app, classRoutes.listClasses, async ({ db, user }) =>
    createSinglePage(await listClasses(db, user.institutionId)),
  );

  registerRoute(app, classRoutes.getClass, ({ db }, { params }) => getClassDetail(db, params.classId));
}
