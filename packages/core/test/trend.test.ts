import { expect, test } from 'vitest';
import { calculateTrend } from '../src/domain/trend';

test.each([
  { nets: [10], expected: null },
  { nets: [10, 7], expected: -3 },
  { nets: [8, 9.67, 9, 11.67, 12.33, 14], expected: 1.16 },
])('the trend of $nets is $expected', ({ nets, expected }) => {
  expect(calculateTrend(nets)).toBe(expected);
});
