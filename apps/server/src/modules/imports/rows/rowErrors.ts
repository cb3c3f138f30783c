import type { RowError } from '@netrota/core/api/importSchemas';
import type { SourceRecord } from './identity';

/** Rejects the row that is being read. `convertRecords` lists it and continues with the next row. */
export class InvalidRowError extends Error {
  constructor(
    readonly code: RowError['code'],
    readonly details: RowError['details'] = {},
  ) {
    super(`row violates ${code}`);
  }
}

export function createRowError(
  { lineNumber, identity }: SourceRecord,
  code: RowError['code'],
  details: RowError['details'] = {},
): RowError {
  const studentLabel = [identity.studentNumber, identity.fullName ?? identity.email]
    .filter(Boolean)
    .join(' · ');
  return { lineNumber, code, studentLabel, details };
}

export function mergeRowErrors(...errorLists: RowError[][]): RowError[] {
  return errorLists.flat().sort((left, right) => left.lineNumber - right.lineNumber);
}
