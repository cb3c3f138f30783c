import type { FastifyInstance } from 'fastify';
import { institutionRoutes } from '@netrota/core/api/institution';
import { registerRoute } from '../../http/registerRoute';
import { getInstitution } from './queries';

export function registerInstitutionRoutes(app: FastifyInstance): void {
  registerRoute(app, institutionRoutes.getInstitution, ({ db, user }) =>
    getInstitution(db, user.institutionId),
  );
}
