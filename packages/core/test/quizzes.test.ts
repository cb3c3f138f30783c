import { expect, test } from 'vitest';
import { NO_CORRECT_INDEX, removeOption } from '../src/domain/questions';
import { getQuizStatus } from '../src/domain/quizzes';

test.each([
  { removedIndex: 0, expected: { options: ['b', 'c'], correctIndex: 0 } },
  { removedIndex: 2, expected: { options: ['a', 'b'], correctIndex: 1 } },
])('removing option $removedIndex keeps the correct option marked', ({ removedIndex, expected }) => {
  expect(removeOption({ options: ['a', 'b', 'c'], correctIndex: 1 }, removedIndex)).toEqual(expected);
});

test('removing the correct option marks no other option', () => {
  expect(removeOption({ options: ['a', 'b', 'c'], correctIndex: 1 }, 1).correctIndex).toBe(NO_CORRECT_INDEX);
});

test.each([
  ['2027-01-08T08:59:59.999Z', 'upcoming'],
  ['2027-01-08T09:00:00.000Z', 'open'],
  ['2027-01-08T09:59:59.999Z', 'open'],
  ['2027-01-08T10:00:00.000Z', 'closed'],
])('at %s a quiz from 09:00 to 10:00 is %s', (now, expectedStatus) => {
  const quiz = { opensAt: '2027-01-08T09:00:00Z', dueAt: '2027-01-08T10:00:00Z' };
  expect(getQuizStatus(quiz, new Date(now))).toBe(expectedStatus);
});
