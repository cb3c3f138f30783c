import { expect, test } from 'vitest';
import { listWeekDates } from '../src/domain/dates';
import { sumTargetQuestions } from '../src/domain/program';
import { suggestTasks } from '../src/domain/programSuggestion';

const DAYS = listWeekDates('2027-01-04');
const PRIORITIES = [...'ABCDEFGH'].map((topicId) => ({ subjectId: 'lgs_math', topicId, topicName: topicId }));

test('orders each topic as study, questions and a later review', () => {
  const tasks = suggestTasks(PRIORITIES, DAYS.slice(0, 3), 40);
  expect(tasks.map((task) => `${task.day} ${task.kind} ${task.topicId}`)).toEqual([
    '2027-01-04 study A',
    '2027-01-04 questions A',
    '2027-01-05 study B',
    '2027-01-05 questions A',
    '2027-01-05 questions B',
    '2027-01-06 questions A',
    '2027-01-06 review A',
    '2027-01-06 review B',
  ]);
});

test.each([1, 2, 8])('meets an odd daily question count on every day with %i priorities', (priorityCount) => {
  const tasks = suggestTasks(PRIORITIES.slice(0, priorityCount), DAYS, 45);
  const dailyCounts = DAYS.map((day) => sumTargetQuestions(tasks.filter((task) => task.day === day)));
  expect(dailyCounts).toEqual([45, 45, 45, 45, 45, 45, 45]);
});

test('gives higher priorities more questions', () => {
  const tasks = suggestTasks(PRIORITIES, DAYS, 60);
  const topicCounts = PRIORITIES.map(({ topicId }) =>
    sumTargetQuestions(tasks.filter((task) => task.topicId === topicId)),
  );
  expect(topicCounts).toEqual([150, 90, 90, 30, 30, 30, 0, 0]);
});

test('fits the highest priority into a single day', () => {
  expect(suggestTasks(PRIORITIES, ['2027-01-10'], 40).map((task) => task.kind)).toEqual([
    'study',
    'questions',
    'review',
  ]);
});

test('suggests nothing without priorities', () => {
  expect(suggestTasks([], DAYS, 40)).toEqual([]);
});
