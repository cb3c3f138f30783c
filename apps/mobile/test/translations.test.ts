import { ERROR_STATUSES } from '@netrota/core/api/errors';
import { NAMESPACES } from '../src/locales/namespaces';

/** Each text's key, followed by the names of the values that it interpolates. */
function listTextSignatures(tree: object, keyPrefix = ''): string[] {
  return Object.entries(tree)
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[keyPrefix + key, ...[...new Set(value.match(/{{\w+}}/g))].sort()].join(' ')]
        : listTextSignatures(value, `${keyPrefix}${key}.`),
    )
    .sort();
}

test.each(Object.entries(NAMESPACES))(
  '%s has the same keys and values in Turkish and English',
  (_, { tr, en }) => {
    expect(listTextSignatures(en)).toEqual(listTextSignatures(tr));
  },
);

test('every API error code has exactly one text', () => {
  const translatedCodes = Object.values(NAMESPACES).flatMap(({ tr }) => Object.keys(tr.errors ?? {}));
  const countTexts = (code: string) =>
    translatedCodes.filter((translatedCode) => translatedCode === code).length;
  expect(Object.keys(ERROR_STATUSES).filter((code) => countTexts(code) !== 1)).toEqual([]);
});
