import { describe, expect, test } from 'vitest';
import { calculateSeverity, listFollowUpReasons, type FollowUpFacts } from '../src/domain/followUp';
import { selectWeakTopicLessons } from '../src/domain/missedLessons';
import { calculateRelativeProgress } from '../src/domain/relativeProgress';

describe('calculateRelativeProgress', () => {
  test("subtracts the average's change from the student's", () => {
    expect(calculateRelativeProgress({ netChange: -3.1, averageChange: -7.3 })?.relativeChange).toBe(4.2);
  });

  test.each([
    [-3, -7, true],
    [2, 6, true],
    [0, -4, true],
    [-7, -3, false],
    [4, -1, false],
  ])(
    'with netChange %d and averageChange %d, hasDifferentSign is %s',
    (netChange, averageChange, expected) => {
      expect(calculateRelativeProgress({ netChange, averageChange })?.hasDifferentSign).toBe(expected);
    },
  );

  test.each([
    { netChange: null, averageChange: 2 },
    { netChange: 2, averageChange: null },
  ])('returns null for %j', (changes) => {
    expect(calculateRelativeProgress(changes)).toBeNull();
  });
});

describe('selectWeakTopicLessons', () => {
  const missedLessons = [
    { topicId: 'exponents', date: '2027-01-05' },
    { topicId: 'probability', date: '2027-01-04' },
  ];

  test("returns a weak topic's own lessons", () => {
    const topic = { topicId: 'exponents', correct: 1, wrong: 2, blank: 0 };
    expect(selectWeakTopicLessons(topic, missedLessons)).toEqual([
      { topicId: 'exponents', date: '2027-01-05' },
    ]);
  });

  test.each([
    ['at 40%', { correct: 2, wrong: 3, blank: 0 }],
    ['with 2 questions', { correct: 0, wrong: 2, blank: 0 }],
  ])('returns nothing for a topic %s', (_, counts) => {
    expect(selectWeakTopicLessons({ topicId: 'exponents', ...counts }, missedLessons)).toEqual([]);
  });
});

describe('listFollowUpReasons', () => {
  const emptyFacts = {
    examHistories: [],
    absentLessonCount: 0,
    absentDayCount: 0,
    dueTaskCount: 0,
    missedTaskCount: 0,
  };
  const listReasons = (facts: Partial<FollowUpFacts>) => listFollowUpReasons({ ...emptyFacts, ...facts });
  const listExamReasons = (relativeNets: number[]) =>
    listReasons({ examHistories: [{ examType: 'TYT', relativeNets }] });

  test('reports two consecutive declines that add up to 5 nets', () => {
    expect(listExamReasons([1, 4, 6])).toEqual([{ kind: 'decline', examType: 'TYT', relativeChange: -5 }]);
  });

  test.each([
    ['two exams', [-20, 10]],
    ['a decline of 4.99 nets', [1.01, 4, 6]],
    ['a decline in the last exam only', [-10, 7, 6]],
    ['an increase in the last exam', [-4, -10, 6]],
  ])('ignores %s', (_, relativeNets) => {
    expect(listExamReasons(relativeNets)).toEqual([]);
  });

  test('reports 5 absences on 2 days', () => {
    expect(listReasons({ absentLessonCount: 5, absentDayCount: 2 })).toEqual([
      { kind: 'absences', lessonCount: 5 },
    ]);
  });

  test('reports 3 missed tasks of 5', () => {
    expect(listReasons({ dueTaskCount: 5, missedTaskCount: 3 })).toEqual([
      { kind: 'program', dueTaskCount: 5, missedTaskCount: 3 },
    ]);
  });

  test.each([
    ['4 absences', { absentLessonCount: 4, absentDayCount: 4 }],
    ['absences on a single day', { absentLessonCount: 8, absentDayCount: 1 }],
    ['a program with 4 due tasks', { dueTaskCount: 4, missedTaskCount: 4 }],
    ['a program that is exactly half missed', { dueTaskCount: 10, missedTaskCount: 5 }],
  ])('ignores %s', (_, facts) => {
    expect(listReasons(facts)).toEqual([]);
  });
});

test('calculateSeverity adds each reason as a multiple of its threshold', () => {
  const severity = calculateSeverity([
    { kind: 'decline', examType: 'LGS', relativeChange: -10 },
    { kind: 'absences', lessonCount: 5 },
    { kind: 'program', dueTaskCount: 8, missedTaskCount: 6 },
  ]);
  expect(severity).toBe(4.5);
});
