import type { z } from 'zod';
import { userFieldsSchema } from '@netrota/core/api/people';
import { emailSchema, nameSchema } from '@netrota/core/api/schemas';
import { STUDY_FIELDS, type StudyField } from '@netrota/core/domain/curriculum';
import { PARENT_PREFIXES, type PlainField } from '@netrota/core/domain/importFields';
import { normalizePhone } from '../../people/phone';
import { createLabelLookup } from '../columns/labels';
import type { GridRow } from '../grid/grid';
import { readRecords, type RecordSet } from '../rows/convertRecords';
import type { SourceRecord } from '../rows/identity';
import { InvalidRowError } from '../rows/rowErrors';
import { findCell, joinCells, type Cell, type Table } from '../rows/table';

export interface RosterPerson {
  fullName: string;
  email: string | null;
  phone: string | null;
}

export interface RosterRecord extends SourceRecord {
  student: RosterPerson & { studentNumber: string | null; studyField: StudyField | null };
  className: string | null;
  parents: RosterPerson[];
}

const findStudyField = createLabelLookup([
  ['SAY', ['say', 'sayısal', 'mf']],
  ['EA', ['ea', 'eşit ağırlık', 'tm']],
  ['SOZ', ['söz', 'sözel', 'ts']],
  // These students take no AYT section.
  ['none', ['dil', 'yabancı dil', 'ydt', 'tyt', 'lgs', 'yok']],
]);

function parseValue<Value>(
  schema: z.ZodType<Value>,
  field: PlainField,
  value: string | null | undefined,
): Value | null {
  if (!value) return null;
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new InvalidRowError('invalid_value', { field, value });
  return parsed.data;
}

function parsePhone(cell: Cell | undefined): string | null {
  const phone = cell ? normalizePhone(cell.value) : null;
  if (cell && !phone) throw new InvalidRowError('invalid_value', { ...cell });
  return phone;
}

function parseStudyField(cell: Cell | undefined): StudyField | null {
  const code = cell && findStudyField(cell.value);
  if (cell && !code) throw new InvalidRowError('invalid_value', { ...cell });
  return STUDY_FIELDS.find((studyField) => studyField === code) ?? null;
}

function readParent(
  table: Table,
  row: GridRow,
  prefix: (typeof PARENT_PREFIXES)[number],
): RosterPerson | null {
  const nameCell = joinCells(table, row, [`${prefix}Name`, `${prefix}Surname`], ' ');
  const fullName = parseValue(nameSchema, `${prefix}Name`, nameCell?.value);
  const email = parseValue(emailSchema, `${prefix}Email`, findCell(table, row, `${prefix}Email`)?.value);
  const phone = parsePhone(findCell(table, row, `${prefix}Phone`));
  if (fullName) return { fullName, email, phone };
  if (email || phone) throw new InvalidRowError('missing_value', { field: `${prefix}Name` });
  return null;
}

export function readRosterRows(table: Table): Promise<RecordSet<RosterRecord>> {
  return readRecords(table, (row) => {
    const fullName = parseValue(nameSchema, 'name', row.identity.fullName);
    if (!fullName) throw new InvalidRowError('missing_value', { field: 'name' });
    const parents = PARENT_PREFIXES.flatMap((prefix) => readParent(table, row, prefix) ?? []);
    const email = parseValue(emailSchema, 'email', row.identity.email);
    const student = {
      fullName,
      // A young student's row often repeats the parent's address, which can belong to one account only.
      email: parents.some((parent) => parent.email === email) ? null : email,
      phone: parsePhone(findCell(table, row, 'phone')),
      studentNumber: parseValue(
        userFieldsSchema.shape.studentNumber,
        'studentNumber',
        row.identity.studentNumber,
      ),
      studyField: parseStudyField(findCell(table, row, 'studyField')),
    };
    return { student, parents, className: parseValue(nameSchema, 'className', row.identity.className) };
  });
}
