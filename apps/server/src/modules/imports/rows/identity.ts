import { normalizeStudentNumber } from '@netrota/core/domain/users';
import type { GridRow } from '../grid/grid';
import { removeIntegerFormat } from './numbers';
import { findCell, joinCells, type Table } from './table';

/** A student as a file names them. */
export interface Identity {
  /** Normalized with `normalizeStudentNumber`. */
  studentNumber: string | null;
  fullName: string | null;
  email: string | null;
  className: string | null;
}

/** What a file says about one student. Matching, previews and saving do not depend on the file's format. */
export interface SourceRecord {
  lineNumber: number;
  identity: Identity;
}

export function readIdentity(table: Table, row: GridRow): Identity {
  return {
    studentNumber: normalizeStudentNumber(
      removeIntegerFormat(findCell(table, row, 'studentNumber')?.value ?? ''),
    ),
    fullName: joinCells(table, row, ['name', 'surname'], ' ')?.value ?? null,
    email: findCell(table, row, 'email')?.value.toLowerCase() ?? null,
    className: joinCells(table, row, ['className', 'classSuffix'], '-')?.value ?? null,
  };
}

/** Equal for `8-A`, `8/a` and `8A`. Diacritics are kept, because `10-I` and `10-İ` are different classes. */
export function getClassKey(className: string): string {
  return (className.toLocaleUpperCase('tr').match(/\p{L}+|\p{N}+/gu) ?? [className]).join(' ');
}
