import { findBySubject } from '@netrota/core/domain/answerKey';
import { sumAnswerCounts } from '@netrota/core/domain/net';
import { selectTakenSections } from '@netrota/core/domain/takenSections';
import type { StoredExam } from '../../exams/queries';
import type { ResultRecord } from './resultRecord';

/**
 * The sections of an LGS session in which none of `records` has an answer. Each session can have a file
 * of its own, whose zeros for the other session must not replace that session's stored results.
 */
export function listOtherSessionSubjectIds(exam: StoredExam, records: ResultRecord[]): string[] {
  if (exam.type !== 'LGS') return [];
  const rows = records.flatMap(({ subjects, topics }) => [...subjects, ...topics]);
  const pooledCounts = exam.sections.map(({ subjectId }) => ({
    subjectId,
    ...sumAnswerCounts(rows.filter((row) => row.subjectId === subjectId)),
  }));
  const takenSections = selectTakenSections(pooledCounts, exam.type, null);
  return pooledCounts
    .map(({ subjectId }) => subjectId)
    .filter((subjectId) => !findBySubject(takenSections, subjectId));
}

export function removeSubjects(record: ResultRecord, subjectIds: string[]): ResultRecord {
  if (subjectIds.length === 0) return record;
  const isKept = ({ subjectId }: { subjectId: string }): boolean => !subjectIds.includes(subjectId);
  return { ...record, subjects: record.subjects.filter(isKept), topics: record.topics.filter(isKept) };
}
