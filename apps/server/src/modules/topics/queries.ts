import { eq } from 'drizzle-orm';
import type { Topic } from '@netrota/core/api/topics';
import { collateTurkish, equalsAny } from '../../db/expressions';
import type { Database } from '../../db/pools';
import { topics } from '../../db/schema/curriculum';
import { ApiError } from '../../http/ApiError';

const topicColumns = { topicId: topics.id, topicName: topics.name, subjectId: topics.subjectId };

export function listOwnTopics(db: Database, institutionId: string): Promise<Topic[]> {
  return db
    .select(topicColumns)
    .from(topics)
    .where(eq(topics.institutionId, institutionId))
    .orderBy(collateTurkish(topics.name));
}

/**
 * Adds each row's topic name and subject. It answers 400 for an unknown topic or one of another
 * institution, which a foreign key would accept.
 */
export async function resolveTopics<Row extends { topicId: string }>(
  db: Database,
  rows: Row[],
): Promise<(Row & Topic)[]> {
  const topicIds = rows.map((row) => row.topicId);
  const visibleTopics = await db.select(topicColumns).from(topics).where(equalsAny(topics.id, topicIds));
  return rows.map((row) => {
    const topic = visibleTopics.find(({ topicId }) => topicId === row.topicId);
    if (!topic)
      throw new ApiError('unknown_topic', `topicId "${row.topicId}" does not exist`, {
        topicId: row.topicId,
      });
    return { ...row, ...topic };
  });
}
