import { and, eq, lt, ne } from 'drizzle-orm';
import type { LessonDetail, LessonKey } from '@netrota/core/api/schoolLessons';
import type { UserTransaction } from '../../db/runUserTransaction';
import { attendanceBatches } from '../../db/schema/attendance';
import { lessons } from '../../db/schema/lessons';
import { isApprovalRequired } from './batchQueries';
import { getCoveredTopic } from './coveredTopics';
import { listLessonHomework } from './homework';
import { getLesson, type Lesson } from './lessons';
import { listEntries, listRoster } from './roster';
import { listStoredLessons } from './storedLessons';

async function findPreviousHour(
  transaction: UserTransaction,
  { classId, date, hour }: Lesson,
): Promise<LessonDetail['previousHour']> {
  const earlierLessons = await listStoredLessons(
    transaction,
    and(
      eq(lessons.classId, classId),
      eq(lessons.date, date),
      lt(lessons.hour, hour),
      ne(attendanceBatches.status, 'rejected'),
    ),
  );
  const previousLesson = earlierLessons.at(-1);
  if (!previousLesson) return null;
  return { hour: previousLesson.hour, entries: await listEntries(transaction.db, previousLesson.id) };
}

export async function getLessonDetail(transaction: UserTransaction, key: LessonKey): Promise<LessonDetail> {
  const { db } = transaction;
  const lesson = await getLesson(transaction, key);
  return {
    ...lesson,
    isApprovalRequired: await isApprovalRequired(transaction),
    roster: await listRoster(db, lesson),
    previousHour: await findPreviousHour(transaction, lesson),
    coveredTopic: lesson.id ? await getCoveredTopic(db, lesson.id) : { text: '', topicIds: [] },
    homework: lesson.id ? await listLessonHomework(db, lesson.id) : [],
  };
}
