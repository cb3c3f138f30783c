import { sumBy } from 'es-toolkit';
import { CARD_HEADER_HEIGHT, drawCard, drawCardTitle, drawDivider } from '../pdf/shapes';
import { drawText } from '../pdf/text';
import { CARD_PADDING, type Point } from '../pdf/theme';
import type { StudentPages } from './StudentPages';

const ROW_HEIGHT = 18;

interface NumberColumn<Row> {
  label: string;
  width: number;
  isEmphasized?: boolean;
  getValue: (row: Row) => number | null;
  formatValue: (value: number) => string;
}

interface GraphicColumn<Row> {
  label: string;
  width: number;
  /** `end` is the middle of the cell's right edge. */
  drawCell: (row: Row, end: Point) => void;
}

export type Column<Row> = NumberColumn<Row> | GraphicColumn<Row>;

interface Table<Row> {
  title: string;
  rows: Row[];
  getRowName: (row: Row) => string;
  columns: (Column<Row> & { drawLabelSymbol?: (end: Point) => void })[];
}

function drawCell<Row>({ pdf }: StudentPages, column: Column<Row>, row: Row, end: Point): void {
  if ('drawCell' in column) return column.drawCell(row, end);
  const value = column.getValue(row);
  const variant = column.isEmphasized ? 'value' : 'body';
  drawText(pdf, value === null ? '–' : column.formatValue(value), { ...end, variant, align: 'right' });
}

/** Draws a card with a name and right-aligned cells for each row. A column without any value is left out. */
export function drawTable<Row>(pages: StudentPages, { title, rows, getRowName, ...table }: Table<Row>): void {
  if (rows.length === 0) return;
  const { pdf } = pages;
  const box = pages.allocateBox(CARD_HEADER_HEIGHT + rows.length * ROW_HEIGHT + 3);
  drawCard(pdf, box);
  const titleEnd = drawCardTitle(pdf, box, title);
  const columns = table.columns.filter(
    (column) => 'drawCell' in column || rows.some((row) => column.getValue(row) !== null),
  );
  const getColumnStart = (index: number): number =>
    titleEnd.x - sumBy(columns.slice(index), (column) => column.width);

  for (const [index, { label, drawLabelSymbol }] of columns.entries()) {
    const end = { x: getColumnStart(index + 1), y: titleEnd.y + 1 };
    const labelWidth = drawText(pdf, label, { ...end, variant: 'caption', align: 'right' });
    drawLabelSymbol?.({ x: end.x - labelWidth - 3, y: end.y });
  }
  for (const [rowIndex, row] of rows.entries()) {
    const top = box.y + CARD_HEADER_HEIGHT + rowIndex * ROW_HEIGHT;
    const x = box.x + CARD_PADDING;
    const y = top + ROW_HEIGHT / 2 + 0.5;
    drawDivider(pdf, box, top);
    drawText(pdf, getRowName(row), { x, y, variant: 'label', maxWidth: getColumnStart(0) - x });
    columns.forEach((column, index) => drawCell(pages, column, row, { x: getColumnStart(index + 1), y }));
  }
}
