import { chunk } from 'es-toolkit';
import type { Pdf } from '../pdf/renderPdf';
import { drawCard, drawPill, splitBox } from '../pdf/shapes';
import { drawText } from '../pdf/text';
import type { Box } from '../pdf/theme';
import type { StudentPages } from './StudentPages';

const SUMMARY_HEIGHT = 88;
const PRIMARY_NET_WIDTH = 200;
const BADGE_WIDTH = 44;
const FIGURES_PER_ROW = 3;
const FIGURE_ROW_HEIGHT = 37;

export interface Figure {
  label: string;
  value: string;
}

interface PrimaryNet {
  label: string;
  net: number;
  maxNet: number;
  badge: Figure | null;
}

/** A grid of values above their labels, centred in `box`. */
export function drawFigures(pdf: Pdf, box: Box, figures: Figure[]): void {
  const rows = chunk(figures, FIGURES_PER_ROW);
  const columnWidth = box.width / FIGURES_PER_ROW;
  const top = box.y + (box.height - rows.length * FIGURE_ROW_HEIGHT) / 2;
  for (const [rowIndex, row] of rows.entries()) {
    const y = top + rowIndex * FIGURE_ROW_HEIGHT;
    for (const [columnIndex, { label, value }] of row.entries()) {
      const x = box.x + (columnIndex + 0.5) * columnWidth;
      const cell = { x, align: 'center', maxWidth: columnWidth - 8 } as const;
      drawText(pdf, value, { ...cell, y: y + 13, variant: 'figure' });
      drawText(pdf, label, { ...cell, y: y + 27, variant: 'caption' });
    }
  }
}

function drawPrimaryNet(
  { pdf, formatter }: StudentPages,
  box: Box,
  { label, net, maxNet, badge }: PrimaryNet,
): void {
  const x = box.x + 16;
  const top = badge ? box.y : box.y + 9;
  drawCard(pdf, box, 'surfaceInverse');
  drawText(pdf, label, { x, y: top + 17, color: 'onInverse', maxWidth: box.width - 32 });
  const netWidth = drawText(pdf, formatter.formatNet(net), {
    x,
    y: top + 43,
    variant: 'display',
    maxWidth: 135,
  });
  drawText(pdf, `/ ${maxNet}`, { x: x + netWidth + 5, y: top + 50, variant: 'label', color: 'onInverse' });
  if (!badge) return;
  drawPill(pdf, { x, y: top + 62, width: BADGE_WIDTH, height: 15 }, 'highlight');
  drawText(pdf, badge.value, { x: x + BADGE_WIDTH / 2, y: top + 70, variant: 'label', align: 'center' });
  drawText(pdf, badge.label, { x: x + BADGE_WIDTH + 6, y: top + 70, color: 'onInverse' });
}

/** The dark card with the page's primary net, beside a card of up to six figures. */
export function drawSummary(pages: StudentPages, primaryNet: PrimaryNet, figures: Figure[]): void {
  const [primaryNetBox, figureBox] = splitBox(pages.allocateBox(SUMMARY_HEIGHT), PRIMARY_NET_WIDTH);
  drawPrimaryNet(pages, primaryNetBox, primaryNet);
  drawCard(pages.pdf, figureBox);
  drawFigures(pages.pdf, figureBox, figures);
}
