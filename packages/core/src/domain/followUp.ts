import type { ExamType } from './curriculum';
import { roundNet } from './net';

/** How far back each of `FollowUpFacts` reaches. */
export const FOLLOW_UP_WINDOWS = { examCount: 3, examDayCount: 90, absenceDayCount: 14, taskDayCount: 7 };

const MIN_RELATIVE_NET_DECLINE = 5;
const MIN_ABSENT_LESSON_COUNT = 5;
/** A single day of illness covers many lessons, but is not frequent absence. */
const MIN_ABSENT_DAY_COUNT = 2;
const MIN_DUE_TASK_COUNT = 5;
const MISSED_TASK_RATIO_THRESHOLD = 0.5;

export interface ExamHistory {
  examType: ExamType;
  /** The total net minus the institution's average, per complete result, newest first. */
  relativeNets: number[];
}

export interface FollowUpFacts {
  examHistories: ExamHistory[];
  absentLessonCount: number;
  absentDayCount: number;
  /** Program tasks whose day has ended. */
  dueTaskCount: number;
  missedTaskCount: number;
}

export const FOLLOW_UP_KINDS = ['decline', 'absences', 'program'] as const;
export type FollowUpKind = (typeof FOLLOW_UP_KINDS)[number];

export type FollowUpReason =
  | { kind: 'decline'; examType: ExamType; relativeChange: number }
  | { kind: 'absences'; lessonCount: number }
  | { kind: 'program'; missedTaskCount: number; dueTaskCount: number };

function detectDecline({ examType, relativeNets }: ExamHistory): FollowUpReason | null {
  const [newestNet, middleNet, oldestNet] = relativeNets;
  if (newestNet === undefined || middleNet === undefined || oldestNet === undefined) return null;
  const isDecreasing = newestNet < middleNet && middleNet < oldestNet;
  const relativeChange = roundNet(newestNet - oldestNet);
  if (!isDecreasing || relativeChange > -MIN_RELATIVE_NET_DECLINE) return null;
  return { kind: 'decline', examType, relativeChange };
}

function detectFrequentAbsences({ absentLessonCount, absentDayCount }: FollowUpFacts): FollowUpReason | null {
  if (absentLessonCount < MIN_ABSENT_LESSON_COUNT || absentDayCount < MIN_ABSENT_DAY_COUNT) return null;
  return { kind: 'absences', lessonCount: absentLessonCount };
}

function detectMissedProgram({ dueTaskCount, missedTaskCount }: FollowUpFacts): FollowUpReason | null {
  if (dueTaskCount < MIN_DUE_TASK_COUNT) return null;
  if (missedTaskCount / dueTaskCount <= MISSED_TASK_RATIO_THRESHOLD) return null;
  return { kind: 'program', missedTaskCount, dueTaskCount };
}

/** Why staff should follow up on a student. A rule with too little data gives no reason. */
export function listFollowUpReasons(facts: FollowUpFacts): FollowUpReason[] {
  const reasons = [
    ...facts.examHistories.map(detectDecline),
    detectFrequentAbsences(facts),
    detectMissedProgram(facts),
  ];
  return reasons.filter((reason) => reason !== null);
}

function calculateThresholdRatio(reason: FollowUpReason): number {
  switch (reason.kind) {
    case 'decline':
      return -reason.relativeChange / MIN_RELATIVE_NET_DECLINE;
    case 'absences':
      return reason.lessonCount / MIN_ABSENT_LESSON_COUNT;
    case 'program':
      return reason.missedTaskCount / reason.dueTaskCount / MISSED_TASK_RATIO_THRESHOLD;
  }
}

/** A sort key: the sum of each reason's value as a multiple of its threshold. */
export function calculateSeverity(reasons: readonly FollowUpReason[]): number {
  return reasons.reduce((total, reason) => total + calculateThresholdRatio(reason), 0);
}
