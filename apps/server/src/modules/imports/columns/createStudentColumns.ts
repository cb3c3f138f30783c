import type { ImportStudent } from '@netrota/core/api/importSchemas';
import type { Locale } from '@netrota/core/domain/curriculum';
import { getFieldName } from '@netrota/core/domain/importFields';
import type { WorkbookColumn } from '../grid/writeWorkbook';

export const NAME_COLUMN_WIDTH = 28;

/** The first columns of a template or an export. */
export function createStudentColumns(locale: Locale): WorkbookColumn<Omit<ImportStudent, 'id'>>[] {
  return [
    {
      label: getFieldName('studentNumber', locale),
      format: 'text',
      getValue: (student) => student.studentNumber,
    },
    {
      label: getFieldName('name', locale),
      format: 'text',
      width: NAME_COLUMN_WIDTH,
      getValue: (student) => student.fullName,
    },
    { label: getFieldName('className', locale), format: 'text', getValue: (student) => student.className },
  ];
}
