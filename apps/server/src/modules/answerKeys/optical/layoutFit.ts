import { listAttendedSubjectIds } from '@netrota/core/domain/markScoring';
import { containsOffset, getSpanEnd, readSpan, type Span } from '@netrota/core/domain/opticalLayout';
import type { SectionSpan, SheetFormat } from './createSheetFormat';

// In a smaller file, every student may really have left the last section blank.
const MIN_TRUNCATION_LINE_COUNT = 5;
const MAJORITY_SAMPLE_SIZE = 1000;

function isTrueForMostLines(lines: string[], predicate: (line: string) => boolean): boolean {
  const sampleLines = lines.slice(0, MAJORITY_SAMPLE_SIZE);
  return sampleLines.filter(predicate).length > sampleLines.length / 2;
}

/** The span's text in the first line that has any, or `''`. */
function findSpanText(lines: string[], span: Span): string {
  return readSpan(lines.find((line) => readSpan(line, span).trim() !== '') ?? '', span);
}

/** Leaves out an LGS session and an AYT section in which no line has a mark. */
export function selectAttendedSections(lines: string[], { sections, examType }: SheetFormat): SectionSpan[] {
  const pooledSheet = sections.map((section) => ({
    subjectId: section.subjectId,
    marks: findSpanText(lines, section),
  }));
  const subjectIds = listAttendedSubjectIds(pooledSheet, examType);
  return sections.filter(({ subjectId }) => subjectIds.includes(subjectId));
}

function hasInvalidCharacter(line: string, format: SheetFormat): boolean {
  return (
    /[^\d* ]/.test(readSpan(line, format.studentNumber)) ||
    /[^A-D* ]/i.test(readSpan(line, format.booklet)) ||
    format.sections.some((section) => format.invalidMarkPattern.test(readSpan(line, section)))
  );
}

/** Shifted offsets still read valid marks, but leave a column of marks just outside a section. */
function isShifted(lines: string[], { sections, formSpans, invalidMarkPattern }: SheetFormat): boolean {
  function hasUnreadMarks(offset: number): boolean {
    if (formSpans.some((span) => containsOffset(span, offset))) return false;
    return isTrueForMostLines(
      lines,
      (line) => line.charAt(offset).trim() !== '' && !invalidMarkPattern.test(line.charAt(offset)),
    );
  }
  const hasEmptyLastColumn = (section: Span): boolean =>
    findSpanText(lines, section) !== '' &&
    findSpanText(lines, { offset: getSpanEnd(section) - 1, length: 1 }) === '';

  if (sections.some((section) => hasUnreadMarks(getSpanEnd(section)))) return true;
  // A letter before a section can also be a field that the layout omits, such as the class.
  return sections.some((section) => hasUnreadMarks(section.offset - 1)) && sections.some(hasEmptyLastColumn);
}

/** Returns the reason why `lines` cannot be the output of the form that `format` describes, or `null`. */
export function findLayoutMismatch(lines: string[], format: SheetFormat): string | null {
  if (isTrueForMostLines(lines, (line) => hasInvalidCharacter(line, format)))
    return 'most lines have invalid characters';
  if (format.sections.every((section) => findSpanText(lines, section) === '')) return 'no line has a mark';
  if (isShifted(lines, format)) return 'most lines have marks outside the sections';
  const unreachedSection = selectAttendedSections(lines, format).find(({ offset }) =>
    lines.every((line) => line.length <= offset),
  );
  if (unreachedSection && lines.length >= MIN_TRUNCATION_LINE_COUNT) {
    return `every line ends before ${unreachedSection.subjectId}`;
  }
  return null;
}
