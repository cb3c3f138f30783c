import { createId } from './profiles';

const MATH_RESULT = {
  subjectId: 'lgs_math',
  correct: 15,
  wrong: 3,
  blank: 2,
  net: 14,
  classAverageNet: null,
  generalAverageNet: null,
};
export const EXPONENTS = { topicId: 'lgs_math_exponents', topicName: 'Üslü İfadeler', subjectId: 'lgs_math' };

/** The result of "Exam <examNumber>", dated that day of December. It serves as a list item and as a detail. */
export function createResult(examNumber: number, fields = {}) {
  return {
    examId: createId(examNumber),
    title: `Exam ${examNumber}`,
    type: 'LGS',
    publisher: 'Ardıç',
    date: `2026-12-0${examNumber}`,
    correct: 73,
    wrong: 13,
    blank: 4,
    totalNet: 68.68,
    isPartial: false,
    netChange: null,
    averageChange: null,
    classAverageNet: null,
    classRank: null,
    classSize: null,
    scores: [],
    subjects: [MATH_RESULT],
    topics: [],
    ...fields,
  };
}

export function createPage(items: unknown[]) {
  return { items, nextCursor: null };
}

/** A report over three exams. */
export function createReport(fields = {}) {
  const createPoints = (nets: number[], questionCount: number) =>
    nets.map((net, examIndex) => ({ examIndex, net, questionCount, classAverageNet: null }));
  return {
    examCount: 3,
    exams: [1, 2, 3].map((examNumber) => createResult(examNumber)),
    total: { averageNet: 55, trend: 5, points: createPoints([50, 55, 60], 90) },
    subjects: [{ ...MATH_RESULT, averageNet: 12, trend: 2, points: createPoints([10, 12, 14], 20) }],
    topics: [{ ...EXPONENTS, correct: 7, wrong: 10, blank: 3, averageNet: 1.22 }],
    ...fields,
  };
}
