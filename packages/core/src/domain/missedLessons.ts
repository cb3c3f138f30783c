import { countQuestions, type AnswerCounts } from './net';
import { calculateSuccessPercent, getStrengthLevel, MIN_RELIABLE_QUESTION_COUNT } from './successRate';

/** An approved absence from a lesson that covered `topicId`. */
export interface MissedLesson {
  topicId: string;
  date: string;
}

/** The missed lessons of `topic`. Empty unless it is weak over at least `MIN_RELIABLE_QUESTION_COUNT` questions. */
export function selectWeakTopicLessons(
  topic: AnswerCounts & { topicId: string | null },
  missedLessons: readonly MissedLesson[],
): MissedLesson[] {
  if (countQuestions(topic) < MIN_RELIABLE_QUESTION_COUNT) return [];
  if (getStrengthLevel(calculateSuccessPercent(topic)) !== 'weak') return [];
  return missedLessons.filter((lesson) => lesson.topicId === topic.topicId);
}
