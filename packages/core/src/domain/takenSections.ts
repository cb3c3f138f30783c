import { getSubject, listSubjects, type ExamType, type StudyField } from './curriculum';
import type { AnswerCounts } from './net';

export interface SubjectCounts extends AnswerCounts {
  subjectId: string;
}

const LGS_NUMERIC_SUBJECT_IDS = ['lgs_math', 'lgs_science'];
const EXEMPTIBLE_SUBJECT_IDS = ['lgs_religion', 'lgs_english', 'tyt_religion', 'ayt_religion'];

export function hasAnswers({ correct, wrong }: Pick<AnswerCounts, 'correct' | 'wrong'>): boolean {
  return correct + wrong > 0;
}

function getLgsSession(subjectId: string): 'numeric' | 'verbal' {
  return LGS_NUMERIC_SUBJECT_IDS.includes(subjectId) ? 'numeric' : 'verbal';
}

export function isInStudyField(subjectId: string, studyField: StudyField | null): boolean {
  return studyField !== null && getSubject(subjectId).studyFields.includes(studyField);
}

/**
 * Removes the sections that the student did not take: an LGS session without any answer, and an
 * unanswered AYT section outside `studyField`. Every other unanswered section is a real zero.
 */
export function selectTakenSections(
  subjects: readonly SubjectCounts[],
  examType: ExamType,
  studyField: StudyField | null,
): SubjectCounts[] {
  if (examType === 'AYT') {
    return subjects.filter((subject) => hasAnswers(subject) || isInStudyField(subject.subjectId, studyField));
  }
  if (examType === 'LGS') {
    const answeredSessions = subjects.filter(hasAnswers).map(({ subjectId }) => getLgsSession(subjectId));
    return subjects.filter(({ subjectId }) => answeredSessions.includes(getLgsSession(subjectId)));
  }
  return [...subjects];
}

/** A partial result lacks a required subject, so its total is not comparable with other totals. */
export function isPartialResult(
  takenSubjectIds: readonly string[],
  examType: ExamType,
  studyField: StudyField | null,
): boolean {
  return listSubjects(examType)
    .filter(({ id }) => !EXEMPTIBLE_SUBJECT_IDS.includes(id))
    .filter(({ id }) => examType !== 'AYT' || isInStudyField(id, studyField))
    .some(({ id }) => !takenSubjectIds.includes(id));
}
