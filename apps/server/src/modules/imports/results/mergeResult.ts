import { difference, differenceBy, omit } from 'es-toolkit';
import type { RowError } from '@netrota/core/api/importSchemas';
import { sumAnswerCounts } from '@netrota/core/domain/net';
import {
  findResultProblem,
  selectFittingTopics,
  type ExamSection,
  type ResultCounts,
} from '@netrota/core/domain/resultValidation';
import { createRowError } from '../rows/rowErrors';
import type { ResultRecord } from './resultRecord';

const EMPTY_RESULT: ResultCounts = { subjects: [], topics: [] };

function replaceBySubject<Row extends { subjectId: string }>(storedRows: Row[], newRows: Row[]): Row[] {
  return [...newRows, ...differenceBy(storedRows, newRows, (row) => row.subjectId)];
}

/** A topic row either exceeds its stored subject, or has none and does not add up to the section. */
function createTopicError(
  record: ResultRecord,
  { subjectId, lineNumber = record.lineNumber }: ResultRecord['topics'][number],
  { subjects }: ResultCounts,
  sections: ExamSection[],
): RowError {
  const isInSubject = (row: { subjectId: string }): boolean => row.subjectId === subjectId;
  const source = { lineNumber, identity: record.identity };
  if (subjects.some(isInSubject)) return createRowError(source, 'topic_counts_exceed_subject', { subjectId });
  return createRowError(source, 'count_mismatch', {
    ...sumAnswerCounts(record.topics.filter(isInSubject)),
    subjectId,
    questionCount: sections.find(isInSubject)?.questionCount ?? 0,
  });
}

/**
 * Replaces the sections that `record` contains, and keeps the stored topic rows that still fit.
 * `result` is `null` when nothing of the record can be saved.
 */
export function mergeResult(
  record: ResultRecord,
  sections: ExamSection[],
  stored = EMPTY_RESULT,
): { result: ResultCounts | null; errors: RowError[] } {
  const subjects = replaceBySubject(stored.subjects, record.subjects);
  const fittingTopics: ResultRecord['topics'] = selectFittingTopics(subjects, record.topics);
  const newTopics = fittingTopics.map((topic) => omit(topic, ['lineNumber']));
  const result = {
    subjects,
    topics: replaceBySubject(selectFittingTopics(subjects, stored.topics), newTopics),
  };
  const errors = difference(record.topics, fittingTopics).map((topic) =>
    createTopicError(record, topic, result, sections),
  );
  if (record.subjects.length === 0 && newTopics.length === 0) return { result: null, errors };

  const problem = findResultProblem(result, sections);
  if (!problem) return { result, errors };
  const { code, ...details } = problem;
  return { result: null, errors: [...errors, createRowError(record, code, details)] };
}
