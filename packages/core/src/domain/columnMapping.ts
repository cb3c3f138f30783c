import {
  COUNT_MEASURES,
  createMeasureField,
  getFieldSubjectId,
  IGNORED_FIELD,
  type ImportTarget,
} from './importFields';

export interface ColumnMapping {
  /** One field per column. `null` marks a column that the admin must map or ignore. */
  fields: (string | null)[];
  /** The exam's sections whose absence from the file the admin has confirmed. */
  omittedSubjectIds: string[];
}

export type ColumnProblem =
  | { code: 'missing_identity' }
  | { code: 'unknown_columns'; count: number }
  | { code: 'missing_field' | 'duplicate_field'; field: string }
  | { code: 'missing_section'; subjectId: string };

type Fields = ColumnMapping['fields'];

const IDENTITY_FIELDS = ['studentNumber', 'name', 'email'];

function hasCountColumn(fields: Fields, subjectId: string): boolean {
  return COUNT_MEASURES.some((measure) => fields.includes(createMeasureField(subjectId, measure)));
}

/** The exam's sections that have no column. A file of topic rows names its subjects in its rows instead. */
export function listUnmappedSubjectIds(target: ImportTarget, fields: Fields): string[] {
  if (target.kind !== 'results' || fields.includes('topic')) return [];
  return target.exam.sections
    .map(({ subjectId }) => subjectId)
    .filter((subjectId) => !hasCountColumn(fields, subjectId));
}

function listRequiredFields(target: ImportTarget, fields: Fields): readonly string[] {
  if (target.kind === 'roster') return ['name'];
  if (target.kind === 'reportCards') return ['grade'];
  if (fields.includes('topic')) return COUNT_MEASURES;
  return target.exam.sections
    .filter(({ subjectId }) => hasCountColumn(fields, subjectId))
    .flatMap(({ subjectId }) => [
      createMeasureField(subjectId, 'correct'),
      createMeasureField(subjectId, 'wrong'),
    ]);
}

function listDuplicateFields(fields: Fields): string[] {
  // The columns of one subject are summed, and each grade column is a subject of its own.
  const singleFields = fields
    .filter((field) => field !== null)
    .filter((field) => field !== IGNORED_FIELD && field !== 'grade' && !getFieldSubjectId(field));
  return [...new Set(singleFields.filter((field, index) => singleFields.indexOf(field) !== index))];
}

/** What the admin must resolve before any row is read. The app and the API share it. */
export function findColumnProblems(
  target: ImportTarget,
  { fields, omittedSubjectIds }: ColumnMapping,
): ColumnProblem[] {
  const problems: ColumnProblem[] = [];
  if (target.kind !== 'roster' && !IDENTITY_FIELDS.some((field) => fields.includes(field))) {
    problems.push({ code: 'missing_identity' });
  }
  const unknownCount = fields.filter((field) => field === null).length;
  if (unknownCount > 0) problems.push({ code: 'unknown_columns', count: unknownCount });
  for (const field of listRequiredFields(target, fields)) {
    if (!fields.includes(field)) problems.push({ code: 'missing_field', field });
  }
  for (const field of listDuplicateFields(fields)) problems.push({ code: 'duplicate_field', field });
  for (const subjectId of listUnmappedSubjectIds(target, fields)) {
    if (!omittedSubjectIds.includes(subjectId)) problems.push({ code: 'missing_section', subjectId });
  }
  return problems;
}
