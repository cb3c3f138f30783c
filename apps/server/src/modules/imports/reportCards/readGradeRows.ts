import { gradeSchema, type Grade } from '@netrota/core/api/reportCards';
import { foldLabel } from '../columns/labels';
import { readRecords, type RecordSet } from '../rows/convertRecords';
import type { SourceRecord } from '../rows/identity';
import { parseDecimal } from '../rows/numbers';
import { InvalidRowError } from '../rows/rowErrors';
import { listCells, type Cell, type Table } from '../rows/table';

// What Turkish schools write for an exemption or a missed examination.
const NO_GRADE_VALUES = ['m', 'muaf', 'g', 'girmedi'];

function parseGrade(cell: Cell): Grade {
  const parsed = gradeSchema.safeParse({ subjectName: cell.column, score: parseDecimal(cell) });
  if (!parsed.success) throw new InvalidRowError('invalid_value', { ...cell });
  return parsed.data;
}

export function readGradeRows(table: Table): Promise<RecordSet<SourceRecord & { grades: Grade[] }>> {
  return readRecords(table, (row) => ({
    grades: listCells(table, row, 'grade')
      .filter(({ value }) => !NO_GRADE_VALUES.includes(foldLabel(value)))
      .map(parseGrade),
  }));
}
