import type { BookletChoice } from '@netrota/core/api/imports';
import { BOOKLETS, hasBookletB, type Booklet } from '@netrota/core/domain/answerKey';
import {
  DOUBLE_MARK,
  findMissingKeyPart,
  scoreSheet,
  type SectionMarks,
} from '@netrota/core/domain/markScoring';
import { calculateTotalNet } from '@netrota/core/domain/net';
import { readSpan } from '@netrota/core/domain/opticalLayout';
import { normalizeStudentNumber } from '@netrota/core/domain/users';
import { ApiError } from '../../../http/ApiError';
import type { ResultRecord } from '../../imports/results/resultRecord';
import { convertRecords, type RecordSet } from '../../imports/rows/convertRecords';
import type { Identity } from '../../imports/rows/identity';
import { InvalidRowError } from '../../imports/rows/rowErrors';
import type { SectionSpan, SheetFormat } from './createSheetFormat';
import { findLayoutMismatch, selectAttendedSections } from './layoutFit';
import type { OpticalLine } from './opticalLines';

const MISSING_PART_CODES = {
  booklet: 'unknown_booklet',
  alternativeBlock: 'unknown_alternative_block',
} as const;

function readIdentity(text: string, format: SheetFormat): Identity {
  const digits = readSpan(text, format.studentNumber).trim();
  return {
    // A number with a blank or double-marked digit is unknown, which leaves the name to match.
    studentNumber: /^\d+$/.test(digits) ? normalizeStudentNumber(digits) : null,
    // Digits are removed, in case the field reaches into a national id.
    fullName:
      readSpan(text, format.fullName)
        .replace(/[\d\s]+/g, ' ')
        .trim() || null,
    email: null,
    className: null,
  };
}

function readMarks(text: string, section: SectionSpan, booklet: Booklet): SectionMarks {
  return { subjectId: section.subjectId, booklet, marks: readSpan(text, section).toUpperCase().trimEnd() };
}

/** A missing letter is never guessed. Its error holds the net under each booklet, for the admin to choose. */
function readBooklet(text: string, { booklet: span, sections, examType }: SheetFormat): Booklet {
  const letter = readSpan(text, span).trim().toUpperCase();
  const booklet = BOOKLETS.find((candidate) => candidate === letter);
  if (booklet) return booklet;
  if (letter !== '' && letter !== DOUBLE_MARK)
    throw new InvalidRowError('unknown_booklet', { value: letter });
  if (!sections.some(hasBookletB)) return 'A';

  function calculateBookletNet(candidate: Booklet): number {
    const sheet = sections.map((section) => readMarks(text, section, candidate));
    return calculateTotalNet(scoreSheet(sheet, sections, examType).subjects, examType);
  }
  throw new InvalidRowError('missing_booklet', {
    netA: calculateBookletNet('A'),
    netB: calculateBookletNet('B'),
  });
}

/** A sheet without any mark gives no sections, whatever its booklet: the student was absent. */
function readSheet(text: string, format: SheetFormat, chosenBooklet?: Booklet): SectionMarks[] {
  for (const section of format.sections) {
    const [value] = format.invalidMarkPattern.exec(readSpan(text, section)) ?? [];
    if (value) throw new InvalidRowError('invalid_value', { subjectId: section.subjectId, value });
  }
  if (format.sections.every((section) => readSpan(text, section).trim() === '')) return [];
  const booklet = chosenBooklet ?? readBooklet(text, format);
  return format.sections.map((section) => {
    const sectionMarks = readMarks(text, section, booklet);
    const missingPart = findMissingKeyPart(section, sectionMarks);
    if (missingPart)
      throw new InvalidRowError(MISSING_PART_CODES[missingPart], { subjectId: section.subjectId });
    return sectionMarks;
  });
}

/** Scores each line. It refuses the whole file if `format` does not fit it. */
export async function readSheets(
  lines: OpticalLine[],
  format: SheetFormat,
  bookletChoices: BookletChoice[] = [],
): Promise<RecordSet<ResultRecord>> {
  const texts = lines.map(({ text }) => text);
  const mismatch = findLayoutMismatch(texts, format);
  if (mismatch)
    throw new ApiError('optical_layout_mismatch', `opticalLayout does not fit the file: ${mismatch}`);

  // Each LGS session can be scanned into a file of its own, which must not erase the other session.
  const sections = format.examType === 'LGS' ? selectAttendedSections(texts, format) : format.sections;
  const fileFormat = { ...format, sections };
  const bookletsByLine = new Map(bookletChoices.map(({ lineNumber, booklet }) => [lineNumber, booklet]));
  const sources = lines.map((line) => ({ ...line, identity: readIdentity(line.text, format) }));
  return convertRecords(sources, ({ lineNumber, identity, text }) => {
    const marks = readSheet(text, fileFormat, bookletsByLine.get(lineNumber));
    return { lineNumber, identity, marks, ...scoreSheet(marks, sections, format.examType) };
  });
}
