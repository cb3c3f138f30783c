import type { Pdf } from './renderPdf';
import { COLORS, TEXT_VARIANTS, type ColorName, type Point } from './theme';

const MIN_FONT_SIZE = 6.5;
/** The share of the text's width that lies left of its anchor. */
const ANCHOR_RATIOS = { left: 0, center: 0.5, right: 1 };

export interface TextOptions extends Point {
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  align?: keyof typeof ANCHOR_RATIOS;
  maxWidth?: number;
}

/**
 * Draws `text` vertically centred on `y`, and returns its width. To fit `maxWidth` it first shrinks,
 * then wraps to two lines, then ends in an ellipsis.
 */
export function drawText(pdf: Pdf, text: string, options: TextOptions): number {
  const { x, y, variant = 'body', align = 'left', maxWidth = Infinity } = options;
  const { weight, size, color } = TEXT_VARIANTS[variant];
  pdf.font(weight, size).fillColor(COLORS[options.color ?? color]);
  const naturalWidth = pdf.widthOfString(text);
  const width = Math.min(naturalWidth, maxWidth);
  const fontSize = naturalWidth > maxWidth ? (size * maxWidth) / naturalWidth : size;
  const left = x - width * ANCHOR_RATIOS[align];
  if (fontSize >= MIN_FONT_SIZE) {
    pdf.fontSize(fontSize).text(text, left, y - fontSize / 2, { lineBreak: false });
  } else {
    const twoLines = { width, height: 2.5 * MIN_FONT_SIZE, ellipsis: true, align };
    pdf.fontSize(MIN_FONT_SIZE).text(text, left, y - MIN_FONT_SIZE, twoLines);
  }
  return width;
}

/** Joins the parts that are present: `8-A · No 164`. */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
