import type { FastifyInstance } from 'fastify';
import { institutionRoutes } from '@netrota/core/api/institution';
import { registerRoute } from '../../http/registerRoute';
import { getInstitution } from './queries';
import { createTerm, deleteTerm, updateInstitution, updateTerm } from './service';

export function registerInstitutionRoutes(app: FastifyInstance): void {
  registerRoute(app, institutionRoutes.getInstitution, ({ db, user }) =>
    getInstitution(db, user.institutionId),
  );

  registerRoute(app, institutionRoutes.updateInstitution, ({ db, user }, { body }) =>
    updateInstitution(db, user.institutionId, body),
  );

  registerRoute(app, institutionRoutes.createTerm, async ({ db, user }, { body }) => ({
    id: await createTerm(db, user.institutionId, body),
  }));

  registerRoute(app, institutionRoutes.updateTerm, ({ db, user }, { params, body }) =>
    updateTerm(db, user.institutionId, { ...body, id: params.termId }),
  );

  registerRoute(app, institutionRoutes.deleteTerm, ({ db }, { params }) => deleteTerm(db, params.termId));
}
