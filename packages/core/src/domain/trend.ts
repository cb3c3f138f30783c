import { linearRegression, mean } from 'simple-statistics';
import { roundNet } from './net';

export const MAX_LAST_EXAM_COUNT = 50;

/** An average over fewer results would disclose a classmate's result, and says little about the exam. */
export const MIN_AVERAGE_RESULT_COUNT = 5;

export function calculateAverageNet(nets: number[]): number | null {
  return nets.length === 0 ? null : roundNet(mean(nets));
}

/** The least-squares slope of `nets` (oldest first) in net per exam, or `null` below two exams. */
export function calculateTrend(nets: number[]): number | null {
  if (nets.length < 2) return null;
  return roundNet(linearRegression(nets.map((net, index) => [index, net])).m);
}

export function calculateChange(currentNet: number | null, previousNet: number | null): number | null {
  return currentNet === null || previousNet === null ? null : roundNet(currentNet - previousNet);
}
