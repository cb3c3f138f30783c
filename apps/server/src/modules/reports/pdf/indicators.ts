import { countQuestions, type AnswerCounts } from '@netrota/core/domain/net';
import type { StrengthLevel } from '@netrota/core/domain/successRate';
import type { Pdf } from './renderPdf';
import { drawPill } from './shapes';
import { drawText } from './text';
import { COLORS, type Box, type Point } from './theme';

// Each indicator differs in pattern or shape as well as in colour, so that it reads in greyscale.

export const ANSWER_KINDS = ['correct', 'wrong', 'blank'] as const;
export const RATE_BADGE_WIDTH = 40;

const BAR_HEIGHT = 6;
const HATCH_SPACING = 3;
const LEGEND_SYMBOL_WIDTH = 12;
const ANSWER_FILLS = { correct: 'successBar', wrong: 'errorFill', blank: 'divider' } as const;
const STRENGTH_MARKS = {
  weak: { tone: 'error', path: 'M0 -2.4 L2.6 2.2 L-2.6 2.2 Z' },
  medium: { tone: 'warning', path: 'M-2.1 0 A2.1 2.1 0 0 0 2.1 0 A2.1 2.1 0 0 0 -2.1 0' },
  strong: { tone: 'success', path: 'M-2.6 0.2 L-0.8 2 L2.6 -2' },
} as const;

export interface LegendItem {
  label: string;
  drawSymbol: (start: Point, width: number) => void;
}

export function drawAnswerSegment(pdf: Pdf, kind: keyof AnswerCounts, { x, y }: Point, width: number): void {
  const top = y - BAR_HEIGHT / 2;
  pdf.rect(x, top, width, BAR_HEIGHT).fill(COLORS[ANSWER_FILLS[kind]]);
  if (kind !== 'wrong') return;
  pdf.save().rect(x, top, width, BAR_HEIGHT).clip().lineWidth(0.9).lineCap('square');
  for (let lineX = x - BAR_HEIGHT; lineX < x + width; lineX += HATCH_SPACING) {
    pdf.moveTo(lineX, top + BAR_HEIGHT).lineTo(lineX + BAR_HEIGHT, top);
  }
  pdf.stroke(COLORS.error).restore();
}

export function drawAnswerBar(pdf: Pdf, counts: AnswerCounts, start: Point, width: number): void {
  pdf.save().roundedRect(start.x, start.y - BAR_HEIGHT / 2, width, BAR_HEIGHT, BAR_HEIGHT / 2);
  pdf.clip();
  let { x } = start;
  for (const kind of ANSWER_KINDS) {
    const segmentWidth = (width * counts[kind]) / countQuestions(counts);
    if (segmentWidth > 0) drawAnswerSegment(pdf, kind, { x, y: start.y }, segmentWidth);
    x += segmentWidth;
  }
  pdf.restore();
}

export function drawStrengthMark(pdf: Pdf, level: StrengthLevel, center: Point): void {
  const { tone, path } = STRENGTH_MARKS[level];
  pdf.save().translate(center.x, center.y).lineWidth(1.1).lineCap('round').lineJoin('round');
  pdf.path(path).stroke(COLORS[tone]).restore();
}

export function drawRateBadge(pdf: Pdf, label: string, level: StrengthLevel, end: Point): void {
  const { tone } = STRENGTH_MARKS[level];
  const box: Box = { x: end.x - RATE_BADGE_WIDTH, y: end.y - 6, width: RATE_BADGE_WIDTH, height: 11.5 };
  drawPill(pdf, box, `${tone}Fill`);
  drawStrengthMark(pdf, level, { x: box.x + 7.5, y: end.y - 0.3 });
  drawText(pdf, label, { x: end.x - 5, y: end.y, variant: 'badge', color: tone, align: 'right' });
}

export function drawLegend(pdf: Pdf, items: LegendItem[], end: Point): void {
  let { x } = end;
  for (const { label, drawSymbol } of items.toReversed()) {
    x -= drawText(pdf, label, { x, y: end.y, variant: 'caption', align: 'right' }) + LEGEND_SYMBOL_WIDTH + 4;
    drawSymbol({ x, y: end.y }, LEGEND_SYMBOL_WIDTH);
    x -= 10;
  }
}
