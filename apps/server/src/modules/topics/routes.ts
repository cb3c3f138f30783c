import type { FastifyInstance } from 'fastify';
import { topicRoutes } from '@netrota/core/api/topics';
import { createSinglePage } from '../../db/pagination';
import { registerRoute } from '../../http/registerRoute';
import { listOwnTopics } from './queries';
import { createTopic, deleteTopic, renameTopic } from './service';

export function registerTopicRoutes(app: FastifyInstance): void {
  registerRoute(app, topicRoutes.listOwnTopics, async ({ db, user }) =>
    createSinglePage(await listOwnTopics(db, user.institutionId)),
  );

  registerRoute(app, topicRoutes.createTopic, async ({ db, user }, { body }) => ({
    id: await createTopic(db, user.institutionId, body),
  }));

  registerRoute(app, topicRoutes.renameTopic, ({ db, user }, { params, body }) =>
    renameTopic(db, user.institutionId, params.topicId, body.name),
  );

  registerRoute(app, topicRoutes.deleteTopic, ({ db }, { params }) => deleteTopic(db, params.topicId));
}
