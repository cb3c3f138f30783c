import { maxBy } from 'es-toolkit/array';
import { MAX_COLUMN_COUNT } from '@netrota/core/domain/importLimits';
import { foldLabel } from '../columns/labels';
import type { GridRow } from './grid';

export const HEADER_SEARCH_ROW_COUNT = 100;

/**
 * Finds the first row with the most `headerLabels`. Among equals, the row with the most cells of text
 * wins, so that a header without any known label can still be mapped by the admin.
 */
export function findHeader(
  rows: GridRow[],
  headerLabels: readonly string[],
): { index: number; score: number } {
  const knownLabels = new Set(headerLabels.map(foldLabel));
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }, index) => {
    const knownCount = cells.filter((cell) => knownLabels.has(foldLabel(cell))).length;
    const textCount = cells.filter((cell) => /\p{L}/u.test(cell)).length;
    return { index, score: knownCount * MAX_COLUMN_COUNT + textCount };
  });
  return maxBy(candidates, ({ score }) => score) ?? { index: 0, score: 0 };
}
