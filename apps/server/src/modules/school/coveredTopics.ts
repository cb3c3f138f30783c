import { desc, eq, sql } from 'drizzle-orm';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import type { LessonKey } from '@netrota/core/api/schoolLessons';
import type { CoveredTopic, CoveredTopicInput } from '@netrota/core/api/schoolTopics';
import type { Topic } from '@netrota/core/api/topics';
import { selectJsonRows } from '../../db/expressions';
import { insertRows } from '../../db/insertRows';
import { fetchPage } from '../../db/pagination';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { classEnrollments, coveredTopics, lessons, lessonTopics } from '../../db/schema/lessons';
import { ApiError } from '../../http/ApiError';
import { resolveTopics } from '../topics/queries';
import { getOrStoreLesson } from './lessons';
import { isEnrolledOn } from './roster';
import { pastLessonColumns } from './storedLessons';

export async function saveCoveredTopic(
  transaction: UserTransaction,
  key: LessonKey,
  { text, topicIds }: CoveredTopicInput,
): Promise<void> {
  const { db, user } = transaction;
  const lesson = await getOrStoreLesson(transaction, key);
  const rowKey = { institutionId: user.institutionId, lessonId: lesson.id };
  const topicRows = await resolveTopics(
    db,
    topicIds.map((topicId) => ({ ...rowKey, topicId })),
  );
  const invalidRow = topicRows.find((row) => row.subjectId !== lesson.subjectId);
  if (invalidRow) {
    throw new ApiError(
      'unknown_topic',
      `topicId "${invalidRow.topicId}" is not a topic of ${lesson.subjectId}`,
    );
  }

  await db.delete(coveredTopics).where(eq(coveredTopics.lessonId, lesson.id));
  await db.delete(lessonTopics).where(eq(lessonTopics.lessonId, lesson.id));
  if (text === '' && topicRows.length === 0) return;
  await insertRows(db, coveredTopics, [{ ...rowKey, text }]);
  await insertRows(db, lessonTopics, topicRows);
}

export async function getCoveredTopic(db: Database, lessonId: string): Promise<CoveredTopicInput> {
  const [coveredTopic] = await db.select().from(coveredTopics).where(eq(coveredTopics.lessonId, lessonId));
  const topicRows = await db.select().from(lessonTopics).where(eq(lessonTopics.lessonId, lessonId));
  return { text: coveredTopic?.text ?? '', topicIds: topicRows.map((row) => row.topicId) };
}

export function listCoveredTopics(
  db: Database,
  studentId: string,
  page: PageQuery,
): Promise<Page<CoveredTopic>> {
  const topics = selectJsonRows<Topic>(sql`
    select topics.id as "topicId", topics.name as "topicName", topics.subject_id as "subjectId"
    from lesson_topics join topics on topics.id = topic_id
    where lesson_id = ${lessons.id} order by topics.id`);
  const query = db
    .select({ ...pastLessonColumns, text: coveredTopics.text, topics })
    .from(classEnrollments)
    .innerJoin(lessons, isEnrolledOn(lessons.classId, lessons.date))
    .innerJoin(coveredTopics, eq(coveredTopics.lessonId, lessons.id))
    .where(eq(classEnrollments.studentId, studentId))
    .orderBy(desc(lessons.date), desc(lessons.hour));
  return fetchPage(query, page);
}
