import { describe, expect, test } from 'vitest';
import { getLessonPhase, moveTimeRange, suggestHourTimes } from '../src/domain/schedule';

describe('suggestHourTimes', () => {
  const KNOWN_HOURS = [{ hour: 2, start: '17:00', end: '17:45' }];

  test("repeats a known hour's times", () => {
    expect(suggestHourTimes(KNOWN_HOURS, 2)).toEqual({ start: '17:00', end: '17:45' });
  });

  test('continues an earlier hour with its duration and a break', () => {
    expect(suggestHourTimes(KNOWN_HOURS, 3)).toEqual({ start: '17:55', end: '18:40' });
  });

  test('starts an empty schedule at 09:00', () => {
    expect(suggestHourTimes([], 1)).toEqual({ start: '09:00', end: '09:40' });
  });
});

test('moveTimeRange stops at the end of the day', () => {
  expect(moveTimeRange({ start: '09:00', end: '09:40' }, '23:30')).toEqual({ start: '23:30', end: '23:59' });
});

test.each([
  ['2027-01-08', '10:39', 'upcoming'],
  ['2027-01-08', '10:40', 'current'],
  ['2027-01-08', '11:20', 'ended'],
  ['2027-01-09', '10:50', 'ended'],
])('on %s at %s a lesson of 8 January, 10:40 to 11:20, is %s', (today, currentTime, expectedPhase) => {
  expect(getLessonPhase({ date: '2027-01-08', start: '10:40', end: '11:20' }, today, currentTime)).toBe(
    expectedPhase,
  );
});
