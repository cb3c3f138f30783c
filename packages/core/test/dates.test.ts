import { expect, test } from 'vitest';
import { addDaysToDate, getTurkeyDate, getWeekStart } from '../src/domain/dates';

test.each([
  ['2027-01-08T20:59:59Z', '2027-01-08'],
  ['2027-01-08T21:00:00Z', '2027-01-09'],
])('%s is %s in Turkey', (instant, expected) => {
  expect(getTurkeyDate(new Date(instant))).toBe(expected);
});

test('a Sunday belongs to the week of the Monday before it', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test("adds days across the process zone's daylight saving change", () => {
  expect(addDaysToDate('2027-03-13', 2)).toBe('2027-03-15');
});
