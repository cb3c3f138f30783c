import { sortBy } from 'es-toolkit';
import type { AnsweredSection } from '@netrota/core/api/answerSheets';
import { findBySubject } from '@netrota/core/domain/answerKey';
import { gradeMarks } from '@netrota/core/domain/markScoring';
import type { Database } from '../../db/pools';
import { getStoredKey } from './storedKey';
import { listStoredMarks } from './storedMarks';

/** The student's marks beside the key, in the order of the student's own booklet. */
export async function listAnsweredSections(
  db: Database,
  examId: string,
  studentId: string,
): Promise<AnsweredSection[]> {
  const sheet = await listStoredMarks(db, examId, [studentId]);
  if (sheet.length === 0) return [];
  return (await getStoredKey(db, examId)).flatMap((section) => {
    const sectionMarks = findBySubject(sheet, section.subjectId);
    if (!sectionMarks) return [];
    const answers = gradeMarks(section, sectionMarks).map(({ question, ...graded }) => ({
      ...graded,
      answer: question.answer,
      cancellation: question.cancellation,
    }));
    return {
      subjectId: section.subjectId,
      booklet: sectionMarks.booklet,
      answers: sortBy(answers, ['number']),
    };
  });
}
