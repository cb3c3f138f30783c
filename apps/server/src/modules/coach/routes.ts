import type { FastifyInstance } from 'fastify';
import { coachRoutes } from '@netrota/core/api/coach';
import { getTurkeyDate } from '@netrota/core/domain/dates';
import { registerRoute } from '../../http/registerRoute';
import { registerSocketRoute } from '../../sockets/registerSocketRoute';
import { createConversation } from './conversation';
import { listMessages, listWeakTopics } from './queries';
import { countAnsweredQuestions } from './quota';

export function registerCoachRoutes(app: FastifyInstance): void {
  registerRoute(app, coachRoutes.getStatus, async (transaction) => ({
    isConfigured: app.dependencies.languageModel !== null,
    date: getTurkeyDate(transaction.now),
    questionCount: await countAnsweredQuestions(transaction),
    weakTopics: await listWeakTopics(transaction),
  }));

  registerRoute(app, coachRoutes.listMessages, (transaction, { query }) => listMessages(transaction, query));

  registerSocketRoute(app, coachRoutes.openSocket, (connection) =>
    createConversation(app.dependencies, connection),
  );
}
