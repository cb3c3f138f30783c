import { and, eq, sql } from 'drizzle-orm';
import { groupBy, keyBy, uniq } from 'es-toolkit';
import { findBySubject } from '@netrota/core/domain/answerKey';
import type { SectionMarks } from '@netrota/core/domain/markScoring';
import type { ResultCounts } from '@netrota/core/domain/resultValidation';
import { equalsAny } from '../../db/expressions';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import { resultMarks } from '../../db/schema/answerKeys';
import { getStoredResults } from '../exams/storedResults';

type StudentMarks = SectionMarks & { studentId: string };
type NewResult = ResultCounts & { studentId: string; marks: SectionMarks[] };

export function listStoredMarks(db: Database, examId: string, studentIds: string[]): Promise<StudentMarks[]> {
  const { studentId, subjectId, booklet, marks } = resultMarks;
  return db
    .select({ studentId, subjectId, booklet, marks })
    .from(resultMarks)
    .where(and(eq(resultMarks.examId, examId), equalsAny(studentId, studentIds)));
}

export function storeMarks(db: Database, rows: (typeof resultMarks.$inferInsert)[]): Promise<void> {
  const updateMarks = sql`on conflict on constraint result_marks_pk do update
    set (booklet, marks) = (excluded.booklet, excluded.marks)`;
  return insertRows(db, resultMarks, rows, updateMarks);
}

function serializeSection({ subjects = [], topics = [] }: Partial<ResultCounts>, subjectId: string): string {
  return [...subjects.map((subject) => ({ topicId: '', ...subject })), ...topics]
    .filter((row) => row.subjectId === subjectId)
    .map(({ topicId, correct, wrong, blank }) => `${topicId} ${correct} ${wrong} ${blank}`)
    .sort()
    .join();
}

/** Whether both results have the same counts and topic rows in the section, or both lack it. */
export function isSectionEqual(subjectId: string, left?: ResultCounts, right?: ResultCounts): boolean {
  return serializeSection(left ?? {}, subjectId) === serializeSection(right ?? {}, subjectId);
}

/** Deletes the marks of each section that `results` change without new marks. Call it before saving them. */
export async function deleteContradictedMarks(
  db: Database,
  examId: string,
  results: NewResult[],
): Promise<void> {
  const newResults = keyBy(results, (result) => result.studentId);
  const storedMarks = await listStoredMarks(db, examId, Object.keys(newResults));
  const remainingMarks = storedMarks.filter(
    ({ studentId, subjectId }) => !findBySubject(newResults[studentId]?.marks ?? [], subjectId),
  );
  if (remainingMarks.length === 0) return;

  const storedResults = await getStoredResults(db, examId, uniq(remainingMarks.map((row) => row.studentId)));
  const contradictedMarks = remainingMarks.filter(
    ({ studentId, subjectId }) => !isSectionEqual(subjectId, storedResults[studentId], newResults[studentId]),
  );
  for (const [subjectId, rows] of Object.entries(groupBy(contradictedMarks, (row) => row.subjectId))) {
    const studentIds = rows.map((row) => row.studentId);
    await db
      .delete(resultMarks)
      .where(
        and(
          eq(resultMarks.examId, examId),
          eq(resultMarks.subjectId, subjectId),
          equalsAny(resultMarks.studentId, studentIds),
        ),
      );
  }
}
