import { and, eq } from 'drizzle-orm';
import type { ResultInput } from '@netrota/core/api/exams';
import {
  findResultProblem,
  selectFittingTopics,
  type TopicCounts,
} from '@netrota/core/domain/resultValidation';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { examResults } from '../../db/schema/results';
import { ApiError } from '../../http/ApiError';
import { resolveTopics } from '../topics/queries';
import { getVisibleStudent } from '../users/getVisibleStudent';
import { lockExam } from './queries';
import { saveResults } from './saveResults';
import { refreshExamStatistics } from './statistics';
import { getStoredResults } from './storedResults';

interface ResultKey {
  examId: string;
  studentId: string;
}

async function getTopicRows(
  db: Database,
  { examId, studentId }: ResultKey,
  input: ResultInput,
): Promise<TopicCounts[]> {
  if (input.topics) return resolveTopics(db, input.topics);
  const storedResults = await getStoredResults(db, examId, [studentId]);
  return selectFittingTopics(input.subjects, storedResults[studentId]?.topics ?? []);
}

export async function enterResult(
  transaction: UserTransaction,
  key: ResultKey,
  input: ResultInput,
): Promise<void> {
  const { db } = transaction;
  const exam = await lockExam(db, key.examId);
  const student = await getVisibleStudent(db, key.studentId);
  const counts = { subjects: input.subjects, topics: await getTopicRows(db, key, input) };
  const problem = findResultProblem(counts, exam.sections);
  if (problem) {
    const { code, ...details } = problem;
    throw new ApiError(code, `result violates ${code}: ${JSON.stringify(details)}`, details);
  }
  await saveResults(transaction, exam, [{ student, ...counts }]);
}

export async function deleteResult(db: Database, { examId, studentId }: ResultKey): Promise<void> {
  const exam = await lockExam(db, examId);
  await db
    .delete(examResults)
    .where(and(eq(examResults.examId, examId), eq(examResults.studentId, studentId)));
  await refreshExamStatistics(db, exam);
}
