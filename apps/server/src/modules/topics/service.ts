import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { NewTopic, Topic } from '@netrota/core/api/topics';
import { BUILT_IN_TOPICS } from '@netrota/core/domain/curriculum';
import { foldText } from '@netrota/core/domain/text';
import { FOREIGN_KEY_VIOLATION, mapConstraintErrors } from '../../db/databaseErrors';
import type { Database } from '../../db/pools';
import { topics } from '../../db/schema/curriculum';
import { ApiError } from '../../http/ApiError';
import { listOwnTopics } from './queries';

/** Imports match topics by folded name, so two names of a subject must differ after folding. */
function assertNameAvailable({ topicId, topicName, subjectId }: Topic, ownTopics: Topic[]): void {
  const builtInNames = BUILT_IN_TOPICS.filter((topic) => topic.subjectId === subjectId).flatMap((topic) =>
    Object.values(topic.names),
  );
  const ownNames = ownTopics
    .filter((topic) => topic.subjectId === subjectId && topic.topicId !== topicId)
    .map((topic) => topic.topicName);
  if ([...builtInNames, ...ownNames].map(foldText).includes(foldText(topicName))) {
    throw new ApiError('topic_name_taken', `subject ${subjectId} has a topic named "${topicName}"`);
  }
}

/** Returns the topic's id. An `id` that exists already is a retry, and changes nothing. */
export async function createTopic(
  db: Database,
  institutionId: string,
  { id = randomUUID(), subjectId, name }: NewTopic,
): Promise<string> {
  const ownTopics = await listOwnTopics(db, institutionId);
  if (ownTopics.some((topic) => topic.topicId === id)) return id;
  assertNameAvailable({ topicId: id, topicName: name, subjectId }, ownTopics);
  await db.insert(topics).values({ id, institutionId, subjectId, name });
  return id;
}

export async function renameTopic(
  db: Database,
  institutionId: string,
  topicId: string,
  name: string,
): Promise<void> {
  const ownTopics = await listOwnTopics(db, institutionId);
  const topic = ownTopics.find((ownTopic) => ownTopic.topicId === topicId);
  if (!topic) throw new ApiError('not_found', `topic "${topicId}" is not one of the institution's own`);
  assertNameAvailable({ ...topic, topicName: name }, ownTopics);
  await db.update(topics).set({ name }).where(eq(topics.id, topicId));
}

export async function deleteTopic(db: Database, topicId: string): Promise<void> {
  await db
    .delete(topics)
    .where(eq(topics.id, topicId))
    .catch(mapConstraintErrors({ [FOREIGN_KEY_VIOLATION]: 'topic_in_use' }));
}
