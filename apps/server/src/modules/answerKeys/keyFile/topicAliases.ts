import { eq } from 'drizzle-orm';
import type { TopicChoice } from '@netrota/core/api/answerKeys';
import { MAX_NAME_LENGTH } from '@netrota/core/api/schemas';
import type { Topic } from '@netrota/core/api/topics';
import type { UserTransaction } from '../../../db/runUserTransaction';
import { topicAliases } from '../../../db/schema/answerKeys';
import { foldLabel } from '../../imports/columns/labels';
import { createTopicLookup } from '../../imports/results/createTopicFinder';
import { listOwnTopics, resolveTopics } from '../../topics/queries';
import { createTopic } from '../../topics/service';

/** The names, besides the curriculum's, by which the institution's files can refer to a topic. */
export async function listTopicNames({ db, user }: UserTransaction): Promise<Topic[]> {
  const { topicId, subjectId, foldedName } = topicAliases;
  const aliases = await db
    .select({ topicId, subjectId, topicName: foldedName })
    .from(topicAliases)
    .where(eq(topicAliases.institutionId, user.institutionId));
  return [...aliases, ...(await listOwnTopics(db, user.institutionId))];
}

/** Two long names can be equal once they are shortened, and then share one topic. */
async function addTopic({ db, user }: UserTransaction, { subjectId, name }: TopicChoice): Promise<string> {
  const shortName = name.slice(0, MAX_NAME_LENGTH).trim();
  const findTopicId = createTopicLookup(subjectId, await listOwnTopics(db, user.institutionId));
  return findTopicId(shortName) ?? createTopic(db, user.institutionId, { subjectId, name: shortName });
}

export async function storeTopicChoice(transaction: UserTransaction, choice: TopicChoice): Promise<void> {
  const { db, user } = transaction;
  const topicId = choice.topicId ?? (await addTopic(transaction, choice));
  await resolveTopics(db, [{ topicId }]);
  await db
    .insert(topicAliases)
    .values({
      institutionId: user.institutionId,
      subjectId: choice.subjectId,
      foldedName: foldLabel(choice.name),
      topicId,
    })
    .onConflictDoUpdate({
      target: [topicAliases.institutionId, topicAliases.subjectId, topicAliases.foldedName],
      set: { topicId },
    });
}
