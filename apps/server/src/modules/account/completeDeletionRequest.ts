import { eq, sql } from 'drizzle-orm';
import { mapConstraintErrors } from '../../db/databaseErrors';
import type { Database } from '../../db/pools';
import { deletionRequests } from '../../db/schema/deletionRequests';
import { examResults } from '../../db/schema/results';
import { ApiError } from '../../http/ApiError';
import { lockExam, type StoredExam } from '../exams/queries';
import { refreshExamStatistics } from '../exams/statistics';

/** Locks in the order of the ids, so that two concurrent deletions cannot deadlock. */
async function lockTakenExams(db: Database, userId: string): Promise<StoredExam[]> {
  const results = await db
    .select({ examId: examResults.examId })
    .from(examResults)
    .where(eq(examResults.studentId, userId))
    .orderBy(examResults.examId);
  const exams: StoredExam[] = [];
  for (const { examId } of results) exams.push(await lockExam(db, examId));
  return exams;
}

/** Erases the request's user. Completing a request again changes nothing. */
export async function completeDeletionRequest(db: Database, requestId: string): Promise<void> {
  const [request] = await db.select().from(deletionRequests).where(eq(deletionRequests.id, requestId));
  if (!request) throw new ApiError('not_found', `deletion request ${requestId} does not exist`);
  if (!request.userId) return;

  const takenExams = await lockTakenExams(db, request.userId);
  await db
    .execute(sql`select app.complete_deletion_request(${requestId})`)
    .catch(mapConstraintErrors({ users_last_admin: 'last_admin' }));
  // The stored averages and ranks still count the erased results.
  for (const exam of takenExams) await refreshExamStatistics(db, exam);
}
