import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import { allowsAlternativeBlock, shiftQuestionNumbers } from '@netrota/core/domain/answerKey';
import type { KeyRow } from './readKeyRows';

/** A second run of philosophy rows, below religion, is the alternative block of the religion section. */
function assignAlternativeBlock(rows: KeyRow[]): KeyRow[] {
  const isPhilosophy = (row: KeyRow): boolean => row.subjectId.endsWith('_philosophy');
  const religionIndex = rows.findIndex((row) => allowsAlternativeBlock(row.subjectId));
  const religionRow = rows[religionIndex];
  if (!religionRow || !rows.slice(0, religionIndex).some(isPhilosophy)) return rows;
  return rows.map((row, index) =>
    index > religionIndex && isPhilosophy(row) ? { ...row, subjectId: religionRow.subjectId } : row,
  );
}

/** Where a part of a section restarts the numbering, as `Geometri` can, its numbers continue the previous part's. */
function joinSectionParts(sectionRows: KeyRow[]): KeyRow[] {
  const joinedRows: KeyRow[] = [];
  for (const partRows of Object.values(groupBy(sectionRows, (row) => row.subjectLabel))) {
    const usedNumbers = joinedRows.map((row) => row.number);
    const firstNumber = Math.min(...partRows.map((row) => row.number));
    const shift = usedNumbers.includes(firstNumber) ? Math.max(...usedNumbers) - firstNumber + 1 : 0;
    joinedRows.push(...partRows.map((row) => shiftQuestionNumbers(row, shift)));
  }
  return sortBy(joinedRows, ['number']);
}

/** Returns one row per question, grouped by section and in booklet A's order. */
export function arrangeKeyRows(rows: KeyRow[]): KeyRow[] {
  // Some files list every question again under booklet B.
  const uniqueRows = uniqBy(rows, (row) =>
    [row.subjectLabel, row.number, row.bookletBNumber, row.answer].join(),
  );
  const rowsBySubject = groupBy(assignAlternativeBlock(uniqueRows), (row) => row.subjectId);
  return Object.values(rowsBySubject).flatMap(joinSectionParts);
}
