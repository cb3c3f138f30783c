import { expect, test } from 'vitest';
import { redactPersonalData } from '../../src/modules/coach/redaction';

const FAMILY_NAMES = ['Ayşe Nur Işık', 'Deniz Işık'];

test.each([
  ['Ben AYŞE NUR IŞIK.', 'Ben [name].'],
  ['ben ayse  isik', 'ben [name]'],
  ["🙂 Deniz Işık'ın kızıyım", "🙂 [name]'ın kızıyım"],
  ['Ayşe Işık'.normalize('NFD'), '[name]'],
  ['Adresim ayşe.ışık@example.com.', 'Adresim [email].'],
  ['Numaram 05321234567', 'Numaram [phone]'],
  ['Numaram 532 123 45 67 olur', 'Numaram [phone] olur'],
  ['+90 (532) 123-45-67 ya da 0212 345 67 89', '[phone] ya da [phone]'],
  ['0532 123 45 67, 0533 765 43 21', '[phone], [phone]'],
])('redacts %s', (text, expected) => {
  expect(redactPersonalData(text, FAMILY_NAMES)).toBe(expected);
});

test.each([
  '2*3*4 kaç eder?',
  '123456789 sayısı 9 ile bölünür mü?',
  '1919-1923 arasında ne oldu?',
  'Deniz suyunda ışık nasıl kırılır?',
])('keeps %s', (text) => {
  expect(redactPersonalData(text, FAMILY_NAMES)).toBe(text);
});

test('a name of one word is not matched inside a longer word', () => {
  expect(redactPersonalData('Ben Can, canlılar konusu zor', ['Can'])).toBe('Ben [name], canlılar konusu zor');
});
