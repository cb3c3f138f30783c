import { expect, test } from 'vitest';
import { compareTurkishText, foldText } from '../src/domain/text';

test.each([
  ['IŞIK, Çağla', 'isik cagla'],
  ['İPEK  ÖZGÜR', 'ipek ozgur'],
  ['Öğr.No', 'ogr no'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

test('sorts by the Turkish alphabet', () => {
  expect(['İpek', 'Deniz', 'Işıl', 'Çağla', 'Cem'].sort(compareTurkishText)).toEqual([
    'Cem',
    'Çağla',
    'Deniz',
    'Işıl',
    'İpek',
  ]);
});
