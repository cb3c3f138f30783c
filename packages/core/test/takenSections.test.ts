import { expect, test } from 'vitest';
import { isPartialResult, selectTakenSections } from '../src/domain/takenSections';

test('keeps an unanswered LGS section only if its session has an answer', () => {
  const subjects = [
    { subjectId: 'lgs_turkish', correct: 5, wrong: 0, blank: 15 },
    { subjectId: 'lgs_history', correct: 0, wrong: 0, blank: 10 },
    { subjectId: 'lgs_math', correct: 0, wrong: 0, blank: 20 },
  ];
  expect(selectTakenSections(subjects, 'LGS', null).map((subject) => subject.subjectId)).toEqual([
    'lgs_turkish',
    'lgs_history',
  ]);
});

test('an LGS result without religion and English is complete', () => {
  expect(isPartialResult(['lgs_turkish', 'lgs_history', 'lgs_math', 'lgs_science'], 'LGS', null)).toBe(false);
});

test("an AYT result without a subject of the student's field is partial", () => {
  expect(isPartialResult(['ayt_math', 'ayt_physics', 'ayt_chemistry'], 'AYT', 'SAY')).toBe(true);
});

test('an AYT result of a student without a field is complete', () => {
  expect(isPartialResult(['ayt_math'], 'AYT', null)).toBe(false);
});
