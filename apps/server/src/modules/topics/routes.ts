import type { FastifyInstance } from 'fastify';
import { topicRoutes } from '@netrota/core/api/topics';
import { createSinglePage } from '../../db/pagination';
import { registerRoute } from '../../http/registerRoute';
import { listOwnTopics } from './queries';

export function registerTopicRoutes(app: FastifyInstance): void {
  registerRoute(app, topicRoutes.listOwnTopics, async ({ db, user }) =>
    createSinglePage(await listOwnTopics(db, user.institutionId)),
  );
}
