import { desc, eq } from 'drizzle-orm';
import type { CoachMessage, WeakTopic } from '@netrota/core/api/coach';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import { WEAK_TOPIC_COUNT } from '@netrota/core/domain/coach';
import { getStudyItemName } from '@netrota/core/domain/priorities';
import { calculateSuccessPercent, sortBySuccessRate } from '@netrota/core/domain/successRate';
import { fetchPage } from '../../db/pagination';
import type { UserTransaction } from '../../db/runUserTransaction';
import { coachMessages } from '../../db/schema/coach';
import { selectIsoInstant } from '../../db/selectIsoInstant';
import { listPriorities } from '../program/priorities';
import { getVisibleStudent } from '../users/getVisibleStudent';

export function listMessages(
  { db, user }: UserTransaction,
  pageQuery: PageQuery,
): Promise<Page<CoachMessage>> {
  const { id, role, text, createdAt, sequenceNumber } = coachMessages;
  const query = db
    .select({ id, role, text, createdAt: selectIsoInstant(createdAt) })
    .from(coachMessages)
    .where(eq(coachMessages.studentId, user.id))
    .orderBy(desc(createdAt), desc(sequenceNumber));
  return fetchPage(query, pageQuery);
}

/** The student's study priorities with the lowest success rates. */
export async function listWeakTopics({ db, user }: UserTransaction): Promise<WeakTopic[]> {
  const priorities = await listPriorities(db, await getVisibleStudent(db, user.id));
  return sortBySuccessRate(priorities)
    .slice(0, WEAK_TOPIC_COUNT)
    .map((priority) => ({
      name: getStudyItemName(priority, user.locale),
      rate: calculateSuccessPercent(priority) / 100,
    }));
}
