import { listSubjects, type ExamType } from './curriculum';
import { countQuestions, sumAnswerCounts, type AnswerCounts } from './net';
import { hasAnswers, type SubjectCounts } from './takenSections';

export const MAX_SECTION_QUESTION_COUNT = 200;

export const SCORE_TYPES = ['LGS', 'TYT', 'SAY', 'EA', 'SOZ'] as const;

export interface ExamSection {
  subjectId: string;
  questionCount: number;
}

export interface TopicCounts extends SubjectCounts {
  topicId: string;
}

export interface ResultCounts {
  subjects: SubjectCounts[];
  topics: TopicCounts[];
}

export type SectionProblem =
  | ({ code: 'count_mismatch'; questionCount: number } & SubjectCounts)
  | { code: 'topic_counts_exceed_subject'; subjectId: string };

export type ResultProblem =
  SectionProblem | { code: 'unknown_section'; subjectId: string } | { code: 'no_answers' };

/** Counts as typed in a form or read from a file, where `null` is an empty cell. */
export type EnteredCounts = Record<keyof AnswerCounts, number | null>;

export function createDefaultSections(examType: ExamType): ExamSection[] {
  return listSubjects(examType).map(({ id, questionCount }) => ({ subjectId: id, questionCount }));
}

/** Derives an empty blank count. A section whose cells are all empty was not taken, and gives `null`. */
export function completeSectionCounts(
  { subjectId, questionCount }: ExamSection,
  counts: EnteredCounts,
): SubjectCounts | null {
  if (counts.correct === null && counts.wrong === null && counts.blank === null) return null;
  const correct = counts.correct ?? 0;
  const wrong = counts.wrong ?? 0;
  return { subjectId, correct, wrong, blank: counts.blank ?? Math.max(0, questionCount - correct - wrong) };
}

/** Whether the rows of `topics` that belong to `subject` stay within each of its three counts. */
function areTopicsWithinSubject(subject: SubjectCounts, topics: readonly TopicCounts[]): boolean {
  const total = sumAnswerCounts(topics.filter((topic) => topic.subjectId === subject.subjectId));
  return total.correct <= subject.correct && total.wrong <= subject.wrong && total.blank <= subject.blank;
}

/** The stored topic rows that stay valid with the new counts in `subjects`. */
export function selectFittingTopics(
  subjects: readonly SubjectCounts[],
  topics: readonly TopicCounts[],
): TopicCounts[] {
  const subjectIds = subjects
    .filter((subject) => areTopicsWithinSubject(subject, topics))
    .map((subject) => subject.subjectId);
  return topics.filter((topic) => subjectIds.includes(topic.subjectId));
}

function findSectionProblem(
  subject: SubjectCounts,
  topics: readonly TopicCounts[],
  questionCount: number,
): SectionProblem | null {
  if (countQuestions(subject) !== questionCount) return { code: 'count_mismatch', questionCount, ...subject };
  if (!areTopicsWithinSubject(subject, topics)) {
    return { code: 'topic_counts_exceed_subject', subjectId: subject.subjectId };
  }
  return null;
}

/** Returns the first rule that `result` violates. The form, the importer and the API share it. */
export function findResultProblem(
  { subjects, topics }: ResultCounts,
  sections: readonly ExamSection[],
): ResultProblem | null {
  for (const subject of subjects) {
    const section = sections.find(({ subjectId }) => subjectId === subject.subjectId);
    if (!section) return { code: 'unknown_section', subjectId: subject.subjectId };
    const problem = findSectionProblem(subject, topics, section.questionCount);
    if (problem) return problem;
  }
  const topicWithoutSubject = topics.find(
    (topic) => countQuestions(topic) > 0 && !subjects.some(({ subjectId }) => subjectId === topic.subjectId),
  );
  if (topicWithoutSubject)
    return { code: 'topic_counts_exceed_subject', subjectId: topicWithoutSubject.subjectId };
  return subjects.some(hasAnswers) ? null : { code: 'no_answers' };
}
