import { groupBy, isEqual } from 'es-toolkit';
import { IGNORED_FIELD } from '@netrota/core/domain/importFields';
import { combineLabels, createLabelLookup } from '../columns/labels';
import type { Grid, GridRow } from '../grid/grid';

/** A grid whose columns have fields. */
export interface Table {
  columnsByField: Partial<Record<string, { index: number; label: string }[]>>;
  /** The rows about students: no header, average or total. */
  rows: GridRow[];
  generalAverageRow: GridRow | undefined;
  /** A CSV row with more cells than the header has an unquoted delimiter, which shifts its later columns. */
  maxCellCount: number;
}

export interface Cell {
  /** The column's label. */
  column: string;
  value: string;
}

const AVERAGE_LABELS = ['ortalama', 'ortalaması', 'ortalamalar', 'ortalamaları', 'ort', 'average'];

const findSummaryKind = createLabelLookup([
  ['generalAverage', combineLabels(['genel', 'türkiye', 'general'], AVERAGE_LABELS)],
  ['average', combineLabels(['', 'kurum', 'okul', 'sınıf', 'şube', 'ilçe', 'il', 'class'], AVERAGE_LABELS)],
  ['total', ['toplam', 'genel toplam', 'total', 'grand total']],
]);

export function getHeaderCells({ rows, headerIndex }: Grid): string[] {
  return rows[headerIndex]?.cells ?? [];
}

export function createTable(grid: Grid, labels: string[], fields: (string | null)[]): Table {
  const columnsByField = groupBy(
    labels.map((label, index) => ({ index, label })),
    ({ index }) => fields[index] ?? IGNORED_FIELD,
  );
  const captionIndexes = [...new Set([0, fields.indexOf('studentNumber'), fields.indexOf('name')])];
  const maxCellCount = grid.sheetName === null ? labels.length : Infinity;
  const table: Table = { columnsByField, maxCellCount, rows: [], generalAverageRow: undefined };
  for (const row of grid.rows.slice(grid.headerIndex + 1)) {
    const summaryKind = captionIndexes.map((index) => findSummaryKind(row.cells[index] ?? '')).find(Boolean);
    if (summaryKind === 'generalAverage') table.generalAverageRow = row;
    // A list that was laid out for printing repeats its header on each page.
    if (!summaryKind && !isEqual(row.cells, getHeaderCells(grid))) table.rows.push(row);
  }
  return table;
}

/** The row's cells of `field` that have a value. People type a dash for "none". */
export function listCells(table: Table, row: GridRow, field: string): Cell[] {
  return (table.columnsByField[field] ?? [])
    .map(({ index, label }) => ({ column: label, value: row.cells[index] ?? '' }))
    .filter(({ value }) => !/^[-–—]*$/.test(value));
}

export function findCell(table: Table, row: GridRow, field: string): Cell | undefined {
  return listCells(table, row, field)[0];
}

/** Joins the values of several fields, such as a name and a surname, into one cell. */
export function joinCells(table: Table, row: GridRow, fields: string[], separator: string): Cell | undefined {
  const cells = fields.flatMap((field) => listCells(table, row, field));
  return cells[0] && { column: cells[0].column, value: cells.map(({ value }) => value).join(separator) };
}
