import type { Pdf } from './renderPdf';
import { drawText } from './text';
import { CARD_GAP, CARD_PADDING, COLORS, type Box, type ColorName, type Point } from './theme';

const CARD_RADIUS = 11;
const BRAND_MARK = { size: 22, viewBoxSize: 84, path: 'M21 61 L32 30 L49 55 L61 25' };

export const CARD_HEADER_HEIGHT = 28;

export function drawCard(pdf: Pdf, { x, y, width, height }: Box, fill: ColorName = 'surface'): void {
  const border = fill === 'surfaceInverse' ? fill : 'divider';
  pdf
    .lineWidth(0.7)
    .roundedRect(x, y, width, height, CARD_RADIUS)
    .fillAndStroke(COLORS[fill], COLORS[border]);
}

/** Returns the right end of the title's line, for a caption or a legend. */
export function drawCardTitle(pdf: Pdf, box: Box, title: string): Point {
  const y = box.y + 16;
  drawText(pdf, title, { x: box.x + CARD_PADDING, y, variant: 'heading' });
  return { x: box.x + box.width - CARD_PADDING, y };
}

/** A line across the padded width of `box`. */
export function drawDivider(pdf: Pdf, box: Box, y: number): void {
  pdf.lineWidth(0.4).moveTo(box.x + CARD_PADDING, y);
  pdf.lineTo(box.x + box.width - CARD_PADDING, y).stroke(COLORS.divider);
}

export function drawPill(pdf: Pdf, { x, y, width, height }: Box, fill: ColorName): void {
  pdf.roundedRect(x, y, width, height, height / 2).fill(COLORS[fill]);
}

/** The app's icon, followed by the institution's name. */
export function drawLetterhead(pdf: Pdf, institutionName: string, { x, y }: Point, maxWidth: number): void {
  const { size, viewBoxSize, path } = BRAND_MARK;
  pdf.roundedRect(x, y, size, size, 6).fill(COLORS.surfaceInverse);
  pdf
    .save()
    .translate(x, y)
    .scale(size / viewBoxSize);
  pdf.lineWidth(8).lineCap('round').lineJoin('round').path(path).stroke(COLORS.highlight);
  pdf.circle(61, 24, 8).fill(COLORS.onInverse).restore();
  drawText(pdf, institutionName, { x: x + size + 8, y: y + size / 2, variant: 'label', maxWidth });
}

/** Two boxes side by side, with the gap between cards. */
export function splitBox(box: Box, leftWidth: number): [Box, Box] {
  const offset = leftWidth + CARD_GAP;
  return [
    { ...box, width: leftWidth },
    { ...box, x: box.x + offset, width: box.width - offset },
  ];
}
