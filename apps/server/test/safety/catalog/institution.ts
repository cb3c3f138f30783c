import { randomUUID } from 'node:crypto';
import { and, eq, lte } from 'drizzle-orm';
import { institutionRoutes } from '@netrota/core/api/institution';
import { topicRoutes } from '@netrota/core/api/topics';
import { terms } from '../../../src/db/schema/institutions';
import { ADMINS, SIGNED_IN_USERS } from '../support/callers';
import { defineExample } from '../support/example';
import type { ExampleContext } from '../support/exampleContext';

const TERM = { name: 'Yaz Okulu', startDate: '2010-07-01', endDate: '2010-08-31' };

/** Terms may not overlap, so the one from an earlier request is deleted. */
async function deleteExampleTerm({ db, keys }: ExampleContext) {
  await db
    .delete(terms)
    .where(and(eq(terms.institutionId, keys.institutionId), lte(terms.startDate, TERM.endDate)));
}

async function createTermParams(context: ExampleContext) {
  await deleteExampleTerm(context);
  return { termId: await context.createResource('admin', '/terms', TERM) };
}

const createTopicFields = () => ({ subjectId: 'lgs_math', name: randomUUID() });

async function createTopicParams({ createResource }: ExampleContext) {
  return { topicId: await createResource('admin', '/topics', createTopicFields()) };
}

export const institutionExamples = [
  defineExample(institutionRoutes.getInstitution, SIGNED_IN_USERS),
  defineExample(institutionRoutes.updateInstitution, ADMINS, () => ({ body: { messagingAllowed: true } })),
  defineExample(institutionRoutes.createTerm, ADMINS, async (context) => {
    await deleteExampleTerm(context);
    return { body: TERM };
  }),
  defineExample(institutionRoutes.updateTerm, ['admin'], async (context) => ({
    params: await createTermParams(context),
    body: { ...TERM, name: 'Yaz Kampı' },
  })),
  // Deleting an absent row succeeds. The table matrix shows that a foreign admin deletes no term or topic.
  defineExample(institutionRoutes.deleteTerm, ADMINS, async (context) => ({
    params: await createTermParams(context),
  })),

  defineExample(topicRoutes.listOwnTopics, SIGNED_IN_USERS),
  defineExample(topicRoutes.createTopic, ADMINS, () => ({ body: createTopicFields() })),
  defineExample(topicRoutes.renameTopic, ['admin'], async (context) => ({
    params: await createTopicParams(context),
    body: { name: randomUUID() },
  })),
  defineExample(topicRoutes.deleteTopic, ADMINS, async (context) => ({
    params: await createTopicParams(context),
  })),
];
