import type { InputField, JsonSchema } from './inputFields';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

/** Values by description. */
type ValueCases = Record<string, unknown>;

const INVALID_VALUES_BY_FORMAT: Record<string, ValueCases> = {
  uuid: { 'a malformed id': '1234-abcd' },
  date: { 'an impossible date': '2027-02-30', 'year 0': '0000-01-03' },
  'date-time': { 'an impossible date': '2027-02-30T09:00:00Z', 'year 0': '0000-01-01T09:00:00Z' },
};

const EXTREME_VALUES_BY_FORMAT: Record<string, ValueCases> = {
  uuid: { 'an unknown id': UNKNOWN_ID },
  // Mondays, because a week starts on one.
  date: { 'an early date': '2000-01-03', 'a late date': '2099-12-28' },
  'date-time': {
    'an early time': '2000-01-01T00:00:00+23:59',
    'a late time': '2099-12-31T23:59:59.999999-23:59',
  },
};

function getInvalidStrings({ path, schema }: InputField): ValueCases {
  return {
    'a NUL character': 'abcdefgh\0',
    // A URL cannot encode a lone surrogate.
    ...(path[0] === 'body' && { 'a lone surrogate': 'abcdefgh\ud800' }),
    ...(schema.maxLength && { 'one character too many': 'a'.repeat(schema.maxLength + 1) }),
    ...INVALID_VALUES_BY_FORMAT[schema.format],
  };
}

/** The values that `field` must refuse. */
export function getInvalidValues(field: InputField): ValueCases {
  const { type, maxItems, maximum, exclusiveMaximum } = field.schema;
  if (type === 'string') return getInvalidStrings(field);
  if (type === 'array') return { 'one element too many': Array(maxItems + 1).fill(null) };
  if (type !== 'integer' && type !== 'number') return {};
  return {
    'one too many': exclusiveMaximum ?? maximum + 1,
    'a huge number': 1e308,
    'a huge negative number': -1e308,
  };
}

function getExtremeStrings(schema: JsonSchema): ValueCases {
  if (schema.enum) return Object.fromEntries(schema.enum.map((value) => [value, value]));
  if (schema.format) return EXTREME_VALUES_BY_FORMAT[schema.format] ?? {};
  // U+FDFA has the longest compatibility decomposition, so it is the worst case for search columns.
  return { 'the longest text': '\ufdfa'.repeat(schema.maxLength), metacharacters: `%_'"({[*😀\\` };
}

/** The values at the edges of what the schema of `field` accepts. */
export function getExtremeValues({ schema }: InputField, exampleValue: unknown): ValueCases {
  const { type, minimum, maximum, maxItems } = schema;
  if (type === 'string') return getExtremeStrings(schema);
  if (type === 'integer' || type === 'number') return { minimum, maximum };
  if (type === 'boolean') return { true: true, false: false };
  if (type === 'null') return { null: null };
  if (type === 'array') return { empty: [], 'one element repeated': Array(maxItems).fill(exampleValue?.[0]) };
  return { empty: {} };
}
