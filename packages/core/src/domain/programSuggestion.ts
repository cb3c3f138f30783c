import type { StudyItem } from './priorities';
import type { PlannedTask, TaskKind } from './program';

export const DEFAULT_DAILY_QUESTION_COUNTS = { LGS: 60, YKS: 80 };
const REVIEW_DELAY_DAY_COUNT = 2;

function createTask(
  { subjectId, topicId, topicName }: StudyItem,
  day: string,
  kind: TaskKind,
  targetQuestions = 0,
): PlannedTask {
  return { subjectId, topicId, topicName, day, kind, targetQuestions, note: null };
}

/**
 * Drafts tasks for `days` (ascending) from `priorities` (highest first). Each day but the last
 * introduces one priority with a study task, which is reviewed two study days later or on the last.
 * A day's `dailyQuestionCount` is split between its own priority and a higher one.
 */
export function suggestTasks(
  priorities: readonly StudyItem[],
  days: readonly string[],
  dailyQuestionCount: number,
): PlannedTask[] {
  const lastDayIndex = days.length - 1;
  const items = priorities.slice(0, Math.max(1, lastDayIndex));

  return days.flatMap((day, dayIndex) => {
    // From the second day on, each of the highest priorities gets two more days of questions.
    const repeatedIndex = Math.floor((dayIndex - 1) / 2);
    const studyItems = items.filter((_, index) => index === dayIndex);
    const questionItems = items.filter(
      (_, index) => index === dayIndex % items.length || index === repeatedIndex,
    );
    const reviewItems = items.filter(
      (_, index) => Math.min(index + REVIEW_DELAY_DAY_COUNT, lastDayIndex) === dayIndex,
    );
    // Adding the index gives the remainder of an odd count to the second task.
    const getQuestionCount = (index: number): number =>
      Math.floor((dailyQuestionCount + index) / questionItems.length);
    return [
      ...studyItems.map((item) => createTask(item, day, 'study')),
      ...questionItems.map((item, index) => createTask(item, day, 'questions', getQuestionCount(index))),
      ...reviewItems.map((item) => createTask(item, day, 'review')),
    ];
  });
}
