import { expect, test } from 'vitest';
import { rankPriorities } from '../src/domain/priorities';

function createCounts(topicId: string | null, fields = {}) {
  return {
    subjectId: 'lgs_math',
    topicId,
    topicName: topicId,
    correct: 1,
    wrong: 0,
    blank: 2,
    examCount: 1,
    ...fields,
  };
}

test.each([
  { subjectId: 'lgs_math', expectedLoss: 4.5 },
  { subjectId: 'tyt_math', expectedLoss: 4.25 },
])('counts the wrong-answer penalty of $subjectId as lost net', ({ subjectId, expectedLoss }) => {
  const [priority] = rankPriorities(
    [createCounts('A', { subjectId, wrong: 6, blank: 1, examCount: 2 })],
    null,
  );
  expect(priority.netLossPerExam).toBe(expectedLoss);
});

test('ranks a frequent topic above a rare one with a lower success rate', () => {
  const items = [
    createCounts('rare', { correct: 0, blank: 3 }),
    createCounts('frequent', { correct: 15, blank: 5 }),
  ];
  expect(rankPriorities(items, null)).toMatchObject([{ topicId: 'frequent' }, { topicId: 'rare' }]);
});

test('leaves out a topic with fewer than 3 questions', () => {
  expect(rankPriorities([createCounts('A', { correct: 0, blank: 2 })], null)).toEqual([]);
});

test('leaves out a topic without a loss', () => {
  expect(rankPriorities([createCounts('A', { correct: 5, blank: 0 })], null)).toEqual([]);
});

test('leaves out AYT subjects outside the study field', () => {
  const items = ['ayt_math', 'ayt_literature'].map((subjectId) => createCounts(null, { subjectId }));
  expect(rankPriorities(items, 'SAY')).toMatchObject([{ subjectId: 'ayt_math' }]);
});

test('lists a subject after the topics, and only if it has no ranked topic', () => {
  const items = [
    createCounts(null, { blank: 9 }),
    createCounts(null, { subjectId: 'lgs_science', blank: 9 }),
    createCounts('A'),
  ];
  expect(rankPriorities(items, null)).toMatchObject([{ topicId: 'A' }, { subjectId: 'lgs_science' }]);
});
