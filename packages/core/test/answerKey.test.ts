import { expect, test } from 'vitest';
import { createKeyDraft, resizeQuestions } from '../src/domain/answerKey';
import { findKeyProblem } from '../src/domain/answerKeyValidation';

const EXAM_SECTIONS = [{ subjectId: 'tyt_religion', questionCount: 2 }];
const DROPPED = { cancellation: 'dropped' };

/** Two blocks of two questions, with `changes` by question index. */
function createSection(changes: object[] = []) {
  const questions = resizeQuestions([], 4).map((question, index) => ({
    ...question,
    answer: 'A' as const,
    ...changes[index],
  }));
  return { subjectId: 'tyt_religion', hasAlternativeBlock: true, questions };
}

test.each([
  ['a missing answer', [{}, { answer: null }], 'invalid_answer'],
  ['a gap in the numbers', [{}, {}, {}, { number: 5 }], 'invalid_numbering'],
  ['booklet B numbers for only some questions', [{ bookletBNumber: 1 }], 'invalid_booklet_number'],
  [
    'booklet B numbers that cross the blocks',
    [4, 3, 2, 1].map((bookletBNumber) => ({ bookletBNumber })),
    'invalid_booklet_number',
  ],
  ['a question dropped from one block only', [DROPPED], 'uneven_blocks'],
  ['every question dropped', [DROPPED, DROPPED, DROPPED, DROPPED], 'wrong_question_count'],
])('rejects a section with %s', (_, changes, code) => {
  expect(findKeyProblem(createSection(changes), EXAM_SECTIONS, [])).toMatchObject({ code });
});

test('accepts a cancelled question without an answer', () => {
  expect(
    findKeyProblem(createSection([{ answer: null, cancellation: 'correctForAll' }]), EXAM_SECTIONS, []),
  ).toBeNull();
});

test('a draft keeps the dropped questions of a shortened section', () => {
  const storedKey = [createSection([DROPPED, {}, DROPPED])];
  expect(createKeyDraft([{ subjectId: 'tyt_religion', questionCount: 1 }], storedKey)).toEqual(storedKey);
});
