import { findBySubject, type KeySection } from '@netrota/core/domain/answerKey';
import {
  getBookletSpan,
  getSectionLength,
  type LayoutFields,
  type Span,
} from '@netrota/core/domain/opticalLayout';
import type { ExamSection } from '@netrota/core/domain/resultValidation';

export const IDENTITY_FIELDS = ['studentNumber', 'fullName', 'booklet'] as const;
const DEFAULT_LENGTHS: Record<string, number> = { studentNumber: 5, fullName: 20, booklet: 1 };

export function listFieldNames(sections: ExamSection[]): string[] {
  return [...IDENTITY_FIELDS, ...sections.map(({ subjectId }) => subjectId)];
}

export function getDefaultLength(fieldName: string, answerKey: KeySection[]): number {
  return DEFAULT_LENGTHS[fieldName] ?? getSectionLength(fieldName, answerKey);
}

/** `fieldName` is one of `IDENTITY_FIELDS` or a subject id. The span is `null` if the form lacks the field. */
export function getFieldSpan(fields: LayoutFields, fieldName: string, answerKey: KeySection[]): Span | null {
  if (fieldName === 'studentNumber' || fieldName === 'fullName') return fields[fieldName];
  if (fieldName === 'booklet') return getBookletSpan(fields);
  const section = findBySubject(fields.sections, fieldName);
  return section ? { offset: section.offset, length: getSectionLength(fieldName, answerKey) } : null;
}

export function setFieldSpan(fields: LayoutFields, fieldName: string, span: Span | null): LayoutFields {
  if (fieldName === 'studentNumber' || fieldName === 'fullName') return { ...fields, [fieldName]: span };
  if (fieldName === 'booklet') return { ...fields, bookletOffset: span?.offset ?? null };
  const sections = fields.sections.filter(({ subjectId }) => subjectId !== fieldName);
  return {
    ...fields,
    sections: span ? [...sections, { subjectId: fieldName, offset: span.offset }] : sections,
  };
}

export function listFieldSpans(
  fields: LayoutFields,
  sections: ExamSection[],
  answerKey: KeySection[],
): (Span & { fieldName: string })[] {
  return listFieldNames(sections).flatMap((fieldName) => {
    const span = getFieldSpan(fields, fieldName, answerKey);
    return span ? { ...span, fieldName } : [];
  });
}

/** Every field directly after the previous one. */
export function createDefaultFields(sections: ExamSection[], answerKey: KeySection[]): LayoutFields {
  let fields: LayoutFields = { studentNumber: null, fullName: null, bookletOffset: null, sections: [] };
  let offset = 0;
  for (const fieldName of listFieldNames(sections)) {
    const length = getDefaultLength(fieldName, answerKey);
    fields = setFieldSpan(fields, fieldName, { offset, length });
    offset += length;
  }
  return fields;
}
