import { findBySubject, type KeySection } from './answerKey';
import { getSubject, type ExamType } from './curriculum';

export const MAX_LINE_LENGTH = 1000;
/** A national id has 11 digits, so no layout can read one as the student number. */
export const MAX_NUMBER_FIELD_LENGTH = 10;

/** Characters of a line. `offset` is zero-based. */
export interface Span {
  offset: number;
  length: number;
}

export interface LayoutFields {
  studentNumber: Span | null;
  fullName: Span | null;
  bookletOffset: number | null;
  /** The answer key gives each section's length. */
  sections: { subjectId: string; offset: number }[];
}

export interface OpticalLayout {
  id: string;
  name: string;
  examType: ExamType;
  fields: LayoutFields;
}

export const FORM_7108: OpticalLayout = {
  id: '7108',
  name: 'Form 7108',
  examType: 'LGS',
  fields: {
    studentNumber: { offset: 10, length: 5 },
    fullName: { offset: 15, length: 20 },
    bookletOffset: 50,
    sections: [
      { subjectId: 'lgs_turkish', offset: 51 },
      { subjectId: 'lgs_history', offset: 71 },
      { subjectId: 'lgs_religion', offset: 91 },
      { subjectId: 'lgs_english', offset: 111 },
      { subjectId: 'lgs_math', offset: 131 },
      { subjectId: 'lgs_science', offset: 151 },
    ],
  },
};

export function getSpanEnd({ offset, length }: Span): number {
  return offset + length;
}

export function readSpan(line: string, span: Span | null): string {
  return span ? line.slice(span.offset, getSpanEnd(span)) : '';
}

export function containsOffset(span: Span, offset: number): boolean {
  return offset >= span.offset && offset < getSpanEnd(span);
}

/** Returns a span that starts inside another one. */
export function findOverlappingSpan<Item extends Span>(spans: Item[]): Item | undefined {
  return spans.find((span) => spans.some((other) => other !== span && containsOffset(other, span.offset)));
}

export function getBookletSpan({ bookletOffset }: LayoutFields): Span | null {
  return bookletOffset === null ? null : { offset: bookletOffset, length: 1 };
}

/** The number of characters that a section takes. Without a key section, it is the curriculum's question count. */
export function getSectionLength(subjectId: string, key: KeySection[]): number {
  return findBySubject(key, subjectId)?.questions.length ?? getSubject(subjectId).questionCount;
}
