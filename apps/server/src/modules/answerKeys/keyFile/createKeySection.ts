import {
  allowsAlternativeBlock,
  countPrintedQuestions,
  findBySubject,
  type KeyQuestion,
  type KeySection,
} from '@netrota/core/domain/answerKey';
import type { ExamSection } from '@netrota/core/domain/resultValidation';
import type { KeyRow } from './readKeyRows';

export type ResolvedRow = KeyRow & { topicId: string | null };

/** A file cannot state how a question is cancelled, so a stored cancellation stays. So does a topic that it omits. */
export function createKeySection(
  examSection: ExamSection,
  fileRows: ResolvedRow[],
  storedKey: KeySection[],
): KeySection {
  const { subjectId } = examSection;
  const rows = fileRows.filter((row) => row.subjectId === subjectId);
  const storedQuestions = findBySubject(storedKey, subjectId)?.questions ?? [];
  const printedCount = countPrintedQuestions(examSection, storedKey);
  const isSectionShortened = rows.filter((row) => row.answer).length === printedCount;
  const fileCancellation = isSectionShortened ? 'dropped' : 'correctForAll';
  const questions = rows.map(({ number, bookletBNumber, answer, topicId }, index): KeyQuestion => ({
    number,
    bookletBNumber,
    answer,
    topicId: topicId ?? storedQuestions[index]?.topicId ?? null,
    cancellation: storedQuestions[index]?.cancellation ?? (answer ? null : fileCancellation),
  }));
  const hasAlternativeBlock = allowsAlternativeBlock(subjectId) && rows.length === 2 * printedCount;
  return { subjectId, hasAlternativeBlock, questions };
}
