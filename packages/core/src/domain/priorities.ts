import { getSubject, getTopicName, type Locale, type StudyField } from './curriculum';
import { countQuestions, roundNet, WRONG_PENALTY_DIVISORS, type AnswerCounts } from './net';
import { MIN_RELIABLE_QUESTION_COUNT } from './successRate';
import { isInStudyField } from './takenSections';

/** Priorities cover this many of the newest exams of each exam type. */
export const PRIORITY_EXAM_COUNT = 5;
const MAX_TOPIC_PRIORITY_COUNT = 20;

/** A topic, or a whole subject when `topicId` and `topicName` are `null`. */
export interface StudyItem {
  subjectId: string;
  topicId: string | null;
  topicName: string | null;
}

/** A student's answers, pooled over `examCount` exams. */
export interface StudyItemCounts extends StudyItem, AnswerCounts {
  examCount: number;
}

export interface Priority extends StudyItemCounts {
  netLossPerExam: number;
}

export function getStudyItemId({ subjectId, topicId }: StudyItem): string {
  return topicId ?? subjectId;
}

/** TYT and AYT share subject names, so theirs include the exam type. */
export function getQualifiedSubjectName(subjectId: string, locale: Locale): string {
  const { examType, names } = getSubject(subjectId);
  return examType === 'LGS' ? names[locale] : `${examType} ${names[locale]}`;
}

export function getStudyItemName({ subjectId, topicId, topicName }: StudyItem, locale: Locale): string {
  if (topicId === null || topicName === null) return getQualifiedSubjectName(subjectId, locale);
  return getTopicName({ topicId, topicName }, locale);
}

function calculateNetLossPerExam(item: StudyItemCounts): number {
  const penalty = item.wrong / WRONG_PENALTY_DIVISORS[getSubject(item.subjectId).examType];
  return roundNet((item.wrong + item.blank + penalty) / item.examCount);
}

/** Without a `studyField`, a student has rows only for the AYT sections that they answered. */
function isScoredSubject(subjectId: string, studyField: StudyField | null): boolean {
  return (
    getSubject(subjectId).examType !== 'AYT' || studyField === null || isInStudyField(subjectId, studyField)
  );
}

/** The topics by descending net loss, followed by the subjects that have no topic with enough questions. */
export function rankPriorities(items: readonly StudyItemCounts[], studyField: StudyField | null): Priority[] {
  const candidates = items
    .filter(
      (item) =>
        countQuestions(item) >= MIN_RELIABLE_QUESTION_COUNT && isScoredSubject(item.subjectId, studyField),
    )
    .map((item) => ({ ...item, netLossPerExam: calculateNetLossPerExam(item) }))
    .filter((item) => item.netLossPerExam > 0)
    .sort((left, right) => right.netLossPerExam - left.netLossPerExam);
  const topics = candidates.filter((item) => item.topicId !== null);
  const subjectIdsWithTopics = new Set(topics.map((topic) => topic.subjectId));
  const subjects = candidates.filter((item) => !subjectIdsWithTopics.has(item.subjectId));
  return [...topics.slice(0, MAX_TOPIC_PRIORITY_COUNT), ...subjects];
}
