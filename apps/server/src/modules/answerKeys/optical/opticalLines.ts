import { sum } from 'es-toolkit';
import type { OpticalFileSummary } from '@netrota/core/api/imports';
import { MAX_ROW_COUNT } from '@netrota/core/domain/importLimits';
import { MAX_LINE_LENGTH } from '@netrota/core/domain/opticalLayout';
import { ApiError } from '../../../http/ApiError';
import type { UploadedFile } from '../../../http/registerUploadRoute';
import { createGridSizeError } from '../../imports/grid/grid';
import { decodeText } from '../../imports/grid/parseCsv';

const SAMPLE_LINE_COUNT = 5;
const DELIMITER_SEARCH_BYTES = 4096;
const NATIONAL_ID_LENGTH = 11;
const NATIONAL_ID_MASK = '#'.repeat(NATIONAL_ID_LENGTH);
// DOS software ends a file with this character.
const END_OF_FILE = '\x1a';

export interface OpticalLine {
  lineNumber: number;
  text: string;
}

/** Excel also saves delimited text as `.txt`, so the extension alone does not decide. */
export function isFixedWidthFile({ name, bytes }: UploadedFile): boolean {
  if (!/\.(txt|dat)$/i.test(name)) return false;
  const firstLines = bytes.toString('latin1', 0, DELIMITER_SEARCH_BYTES);
  return firstLines.split(/[\t;,]/).length <= firstLines.split('\n').length;
}

/** The file's non-empty lines, with one character per column. */
export function readOpticalLines(bytes: Uint8Array): OpticalLine[] {
  const content = decodeText(bytes).normalize('NFC').replace(END_OF_FILE, '').trimEnd();
  if (content.includes('\0')) throw new ApiError('unreadable_file', 'file contains a NUL character');
  const texts = content.split(/\r\n|\r|\n/, MAX_ROW_COUNT + 1);
  if (texts.length > MAX_ROW_COUNT) throw createGridSizeError();
  const lines = texts
    .map((text, index) => ({
      lineNumber: index + 1,
      text: text.slice(0, MAX_LINE_LENGTH).replaceAll('\u00a0', ' '),
    }))
    .filter(({ text }) => text.trim() !== '');
  if (lines.length === 0) throw new ApiError('empty_file', 'file has no lines');
  return lines;
}

function hasNationalIdChecksum(candidate: string): boolean {
  const digits = Array.from(candidate, Number);
  const oddSum = sum(digits.slice(0, 9).filter((_, index) => index % 2 === 0));
  const evenSum = sum(digits.slice(0, 9)) - oddSum;
  return digits[9] === (7 * oddSum + 9 * evenSum) % 10 && digits[10] === sum(digits.slice(0, 10)) % 10;
}

/** A national id can adjoin other numeric fields. In a longer run of digits, its checksum locates it. */
function maskNationalId(digits: string): string {
  if (digits.length === NATIONAL_ID_LENGTH) return NATIONAL_ID_MASK;
  const characters = Array.from(digits);
  for (let offset = 0; offset + NATIONAL_ID_LENGTH <= digits.length; offset++) {
    if (hasNationalIdChecksum(digits.slice(offset, offset + NATIONAL_ID_LENGTH))) {
      characters.fill('#', offset, offset + NATIONAL_ID_LENGTH);
    }
  }
  return characters.join('');
}

export function summarizeLines(lines: OpticalLine[]): OpticalFileSummary {
  return {
    lineCount: lines.length,
    sampleLines: lines
      .slice(0, SAMPLE_LINE_COUNT)
      .map(({ text }) => text.trimEnd().replace(/\d{11,}/g, maskNationalId)),
  };
}
