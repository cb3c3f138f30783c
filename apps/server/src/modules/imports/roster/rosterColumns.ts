import type { Locale } from '@netrota/core/domain/curriculum';
import {
  getFieldName,
  IGNORED_FIELD,
  PARENT_PREFIXES,
  type PlainField,
} from '@netrota/core/domain/importFields';
import { createStudentColumns, NAME_COLUMN_WIDTH } from '../columns/createStudentColumns';
import {
  EMAIL_LABELS,
  IDENTITY_LABEL_ENTRIES,
  NAME_LABELS,
  STUDENT_PREFIXES,
  SURNAME_LABELS,
} from '../columns/identityLabels';
import { combineLabels, createLabelLookup, type LabelEntry } from '../columns/labels';
import type { Workbook } from '../grid/writeWorkbook';

const PHONE_LABELS = combineLabels(
  ['tel', 'telefon', 'telefonu', 'cep', 'cep tel', 'cep telefonu', 'gsm', 'phone', 'mobile'],
  ['', 'no', 'numarası', 'number'],
);
const PARENT_LABELS = {
  parent: ['veli', 'velisi', 'velinin', 'veli 1', '1. veli', 'anne', 'parent', 'mother'],
  secondParent: ['veli 2', '2. veli', 'ikinci veli', 'baba', 'second parent', 'father'],
};
const TEMPLATE_CONTACT_FIELDS: PlainField[] = [
  'email',
  'parentName',
  'parentEmail',
  'parentPhone',
  'secondParentName',
  'secondParentEmail',
  'secondParentPhone',
];

const LABEL_ENTRIES: LabelEntry[] = [
  ...IDENTITY_LABEL_ENTRIES,
  ['studyField', ['alan', 'alanı', 'bölüm', 'bölümü', 'puan türü', 'field', 'study field']],
  ['phone', combineLabels(STUDENT_PREFIXES, PHONE_LABELS)],
  ...PARENT_PREFIXES.flatMap((prefix): LabelEntry[] => [
    [`${prefix}Name`, combineLabels(PARENT_LABELS[prefix], ['', ...NAME_LABELS])],
    [`${prefix}Surname`, combineLabels(PARENT_LABELS[prefix], SURNAME_LABELS)],
    [`${prefix}Email`, combineLabels(PARENT_LABELS[prefix], EMAIL_LABELS)],
    [`${prefix}Phone`, combineLabels(PARENT_LABELS[prefix], PHONE_LABELS)],
  ]),
];
const findRosterField = createLabelLookup(LABEL_ENTRIES);

export const ROSTER_HEADER_LABELS = LABEL_ENTRIES.flatMap(([, labels]) => labels);

export function proposeRosterField(label: string): string {
  return findRosterField(label) ?? IGNORED_FIELD;
}

export function getRosterTemplate(locale: Locale): Workbook<never> {
  const contactColumns = TEMPLATE_CONTACT_FIELDS.map((field) => ({
    label: getFieldName(field, locale),
    width: NAME_COLUMN_WIDTH,
  }));
  const columns = [
    ...createStudentColumns(locale),
    { label: getFieldName('studyField', locale) },
    ...contactColumns,
  ];
  return { name: 'roster', columns, rows: [] };
}
