import { expect, test } from 'vitest';
import { calculateAverageScore, findGradeSubjectId } from '../src/domain/reportCards';

test.each([
  ['MATEMATİK', 'lgs_math'],
  ['Türk Dili ve Edebiyatı', 'ayt_literature'],
  ['Beden Eğitimi', undefined],
])('resolves the subject name %s to %s', (subjectName, expectedId) => {
  expect(findGradeSubjectId(subjectName)).toBe(expectedId);
});

test('averages the scores without weights', () => {
  expect(calculateAverageScore([{ score: 90 }, { score: 75 }])).toBe(82.5);
});
