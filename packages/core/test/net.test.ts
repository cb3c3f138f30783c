import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateNet, calculateTotalNet, roundNet } from '../src/domain/net';

const PROPERTY_OPTIONS = { seed: 1 };
const answerCount = fc.integer({ min: 0, max: 200 });

test.each([
  { examType: 'LGS', correct: 15, wrong: 3, expected: 14 },
  { examType: 'LGS', correct: 0, wrong: 20, expected: -6.67 },
  { examType: 'TYT', correct: 3, wrong: 23, expected: -2.75 },
  { examType: 'AYT', correct: 30, wrong: 1, expected: 29.75 },
] as const)(
  '$correct correct and $wrong wrong in $examType give $expected',
  ({ examType, expected, ...counts }) => {
    expect(calculateNet(counts, examType)).toBe(expected);
  },
);

test.each([
  [1.005, 1.01],
  [-1.005, -1.01],
  [-0.001, 0],
])('rounds %d half away from zero to %d', (value, expected) => {
  expect(roundNet(value)).toBe(expected);
});

test('the total sums the rounded subject nets', () => {
  const subject = { correct: 9, wrong: 1, blank: 0 };
  expect(calculateTotalNet([subject, subject, subject], 'LGS')).toBe(26.01);
});

test('three more wrong answers cancel one more correct answer in LGS', () => {
  const property = fc.property(answerCount, answerCount, (correct, wrong) => {
    expect(calculateNet({ correct: correct + 1, wrong: wrong + 3 }, 'LGS')).toBe(
      calculateNet({ correct, wrong }, 'LGS'),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the total does not depend on the order of the subjects', () => {
  const subject = fc.record({ correct: answerCount, wrong: answerCount, blank: answerCount });
  const property = fc.property(fc.array(subject), (subjects) => {
    expect(calculateTotalNet([...subjects].reverse(), 'LGS')).toBe(calculateTotalNet(subjects, 'LGS'));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
