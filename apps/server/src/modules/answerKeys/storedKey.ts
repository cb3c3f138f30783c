import { eq } from 'drizzle-orm';
import { groupBy, pick } from 'es-toolkit';
import { splitBlocks, type KeySection } from '@netrota/core/domain/answerKey';
import { sortBySubject } from '@netrota/core/domain/curriculum';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import { keyQuestions } from '../../db/schema/answerKeys';
import type { StoredExam } from '../exams/queries';

export async function getStoredKey(db: Database, examId: string): Promise<KeySection[]> {
  const rows = await db
    .select()
    .from(keyQuestions)
    .where(eq(keyQuestions.examId, examId))
    .orderBy(keyQuestions.number);
  const sections = Object.entries(groupBy(rows, (row) => row.subjectId)).map(([subjectId, sectionRows]) => ({
    subjectId,
    hasAlternativeBlock: sectionRows.some((row) => row.isAlternative),
    questions: sectionRows.map((row) =>
      pick(row, ['number', 'bookletBNumber', 'answer', 'topicId', 'cancellation']),
    ),
  }));
  return sortBySubject(sections);
}

export async function replaceStoredKey(
  db: Database,
  { id: examId, institutionId }: Pick<StoredExam, 'id' | 'institutionId'>,
  key: KeySection[],
): Promise<void> {
  const rows = key.flatMap((section) => {
    const [, alternativeBlock] = splitBlocks(section);
    return section.questions.map((question) => ({
      ...question,
      institutionId,
      examId,
      subjectId: section.subjectId,
      isAlternative: alternativeBlock.includes(question),
    }));
  });
  await db.delete(keyQuestions).where(eq(keyQuestions.examId, examId));
  await insertRows(db, keyQuestions, rows);
}
