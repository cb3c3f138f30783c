import { expect, test } from 'vitest';
import { calculateSuccessPercent, getStrengthLevel } from '../src/domain/successRate';

test.each([
  [39, 'weak'],
  [40, 'medium'],
  [69, 'medium'],
  [70, 'strong'],
])('%d percent is %s', (percent, expected) => {
  expect(getStrengthLevel(percent)).toBe(expected);
});

test('rounds 69.6 percent down', () => {
  expect(calculateSuccessPercent({ correct: 16, wrong: 4, blank: 3 })).toBe(69);
});
