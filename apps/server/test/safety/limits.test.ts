import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { coachQuestionSchema } from '@netrota/core/api/coach';
import { EXAMPLES } from './catalog/examples';
import { listFields, listRouteFields, type InputField } from './support/inputFields';

const MAX_INTEGER_COLUMN_VALUE = 2 ** 31 - 1;
const FIXED_LENGTH_FORMATS = ['uuid', 'date'];
const DOCUMENT_LINES = readFileSync(new URL('../../../../docs/limits.md', import.meta.url), 'utf8').split(
  '\n',
);

function hasLimit({ schema }: InputField) {
  if (schema.enum || 'const' in schema) return true;
  switch (schema.type) {
    case 'string':
      return 'maxLength' in schema || FIXED_LENGTH_FORMATS.includes(schema.format);
    case 'array':
      return 'maxItems' in schema;
    case 'integer':
      return schema.minimum >= 0 && (schema.maximum ?? schema.exclusiveMaximum) <= MAX_INTEGER_COLUMN_VALUE;
    case 'object':
      return !schema.additionalProperties;
    default:
      return ['number', 'boolean', 'null'].includes(schema.type);
  }
}

/** Looks for a table row that starts with the field's length limit and names the field. */
function isLengthDocumented({ path, schema }: InputField) {
  const maxLength = schema.maxLength ?? schema.maxItems;
  if (maxLength === undefined) return true;
  const name = path.findLast((key) => typeof key === 'string');
  return DOCUMENT_LINES.some(
    (line) => line.startsWith(`| ${maxLength.toLocaleString('en')} `) && line.includes(`\`${name}\``),
  );
}

function formatField({ path, schema }: InputField) {
  return `${path.join('.')} (${schema.type}, ${schema.maxLength ?? schema.maxItems ?? 'unlimited'})`;
}

describe.each([
  ...EXAMPLES.map(({ name, route }) => [name, listRouteFields(route)] as const),
  ["the coach's socket message", listFields('message', coachQuestionSchema)] as const,
])('%s', (_name, fields) => {
  test('limits each string, array and integer', () => {
    expect(fields.filter((field) => !hasLimit(field)).map(formatField)).toEqual([]);
  });

  test('has each length limit in docs/limits.md', () => {
    expect(fields.filter((field) => !isLengthDocumented(field)).map(formatField)).toEqual([]);
  });
});
