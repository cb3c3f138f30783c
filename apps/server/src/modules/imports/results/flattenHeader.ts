import { findIdentityField } from '../columns/identityLabels';
import type { Grid } from '../grid/grid';
import { getHeaderCells } from '../rows/table';
import { findMeasure, findRankHeading, findTopicRowField } from './resultLabels';

function joinLabel(group: string, heading: string, label: string): string {
  // The grand total has its label in the group row only.
  if (findMeasure(label)) return `${heading || group} ${label}`.trim();
  // `Sınıf` is the class, except below `Dereceler`.
  if (findIdentityField(label) && !findRankHeading(heading)) return label;
  return [group, heading, label].filter(Boolean).join(' ');
}

/**
 * Gives each column one label. A publisher's net list has up to three header rows: groups (`TYT Fen`),
 * headings (`Fizik`) and measures (`D`). A merged cell has its text in its first column only.
 */
export function flattenHeader(grid: Grid): string[] {
  const labels = getHeaderCells(grid);
  const firstMeasureIndex = labels.findIndex(findMeasure);
  if (firstMeasureIndex === -1 || labels.some(findTopicRowField)) return labels;

  const upperRows = grid.rows
    .slice(0, grid.headerIndex)
    .filter(({ cells }) => cells.length > firstMeasureIndex);
  const groups = upperRows.at(-2)?.cells ?? [];
  const headings = upperRows.at(-1)?.cells ?? [];
  let group = '';
  let heading = '';
  return Array.from({ length: Math.max(labels.length, headings.length) }, (_, index) => {
    const [groupCell = '', headingCell = '', label = ''] = [groups[index], headings[index], labels[index]];
    // The cells above the identity columns hold the list's title, or a label that is merged downward.
    if (index < firstMeasureIndex) return label || headingCell || groupCell;
    if (groupCell && groupCell !== group) {
      group = groupCell;
      heading = '';
    }
    heading = headingCell || heading;
    return joinLabel(group, heading, label);
  });
}
