import { roundNet } from './net';

export interface NetChanges {
  /** The student's change between two complete results of one exam type. */
  netChange: number | null;
  /** The change of the institution's average; `null` unless both exams have `MIN_AVERAGE_RESULT_COUNT` results. */
  averageChange: number | null;
}

export interface RelativeProgress {
  netChange: number;
  averageChange: number;
  /** `netChange` minus `averageChange`. */
  relativeChange: number;
  /** Whether `relativeChange` has a different sign than `netChange`, as after a hard exam. */
  hasDifferentSign: boolean;
}

/** Compares a student's change with the institution's. Returns `null` unless both changes exist. */
export function calculateRelativeProgress({ netChange, averageChange }: NetChanges): RelativeProgress | null {
  if (netChange === null || averageChange === null) return null;
  const relativeChange = roundNet(netChange - averageChange);
  return {
    netChange,
    averageChange,
    relativeChange,
    hasDifferentSign: Math.sign(relativeChange) !== Math.sign(netChange),
  };
}
