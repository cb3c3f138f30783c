import { expect, test } from 'vitest';
import { parseAppLink } from '../src/domain/appLinks';

test.each([
  ['netrota://activate?code=ABCDE-23456', 'activate'],
  ['netrota://reset-password?code=ABCDE-23456', 'reset-password'],
  ['netrota://reset-password/?code=ABCDE-23456&source=mail', 'reset-password'],
])('parses %s', (url, action) => {
  expect(parseAppLink(url)).toEqual({ action, code: 'ABCDE-23456' });
});

test.each([
  'netrota://settings?code=ABCDE-23456',
  'netrota://activate?code=',
  'https://example.com/activate?code=ABCDE-23456',
])('ignores %s', (url) => {
  expect(parseAppLink(url)).toBeNull();
});
