import { area, line } from 'd3-shape';
import {
  CHART_HEIGHT,
  CHART_MARGINS,
  createChartLayout,
  Y_TICK_COUNT,
  type ChartLayout,
  type ChartPoint,
} from '@netrota/core/domain/chartLayout';
import { drawLegend, type LegendItem } from '../pdf/indicators';
import type { Pdf } from '../pdf/renderPdf';
import { drawCard, drawCardTitle, drawPill } from '../pdf/shapes';
import { drawText } from '../pdf/text';
import { CARD_PADDING, COLORS } from '../pdf/theme';
import type { StudentPages } from './StudentPages';

const MAX_VALUE_LABEL_COUNT = 12;
const LABEL_OFFSET = 12;
const GRID_LEFT = CHART_MARGINS.left - 16;

function strokeNetLine(pdf: Pdf, path: string): void {
  pdf.save().lineWidth(1.8).lineJoin('round').path(path).stroke(COLORS.onSurface).restore();
}

function strokeAverageLine(pdf: Pdf, path: string): void {
  pdf.save().lineWidth(1).dash(3, { space: 2.5 }).path(path).stroke(COLORS.onSurfaceMuted).restore();
}

function drawAxes({ pdf, formatter }: StudentPages, points: ChartPoint[], layout: ChartLayout): void {
  const { width, scaleX, scaleY, labelledIndexes } = layout;
  for (const tick of scaleY.ticks(Y_TICK_COUNT)) {
    const y = scaleY(tick);
    pdf.lineWidth(0.4).moveTo(GRID_LEFT, y).lineTo(width, y);
    pdf.stroke(tick === 0 ? COLORS.onSurfaceMuted : COLORS.divider);
    drawText(pdf, formatter.formatNumber(tick), { x: GRID_LEFT - 8, y, variant: 'caption', align: 'right' });
  }
  for (const index of labelledIndexes) {
    const position = { x: scaleX(index), y: CHART_HEIGHT - 13 };
    drawText(pdf, points[index]?.axisLabel ?? '', { ...position, variant: 'caption', align: 'center' });
  }
}

function drawMarkers({ pdf, formatter }: StudentPages, points: ChartPoint[], layout: ChartLayout): void {
  for (const [index, { value }] of points.entries()) {
    const isLast = index === points.length - 1;
    if (!isLast && points.length > MAX_VALUE_LABEL_COUNT) continue;
    const x = layout.scaleX(index);
    const y = layout.scaleY(value);
    pdf.lineWidth(1.4).circle(x, y, 3);
    pdf.fillAndStroke(isLast ? COLORS.highlight : COLORS.surface, COLORS.onSurface);
    const labelY = y - LABEL_OFFSET;
    // The pill keeps the label legible where a line passes behind it.
    drawPill(
      pdf,
      { x: x - 15.5, y: labelY - 6, width: 31, height: 11 },
      isLast ? 'surfaceInverse' : 'surface',
    );
    const color = isLast ? 'onInverse' : 'onSurface';
    drawText(pdf, formatter.formatNet(value), { x, y: labelY, variant: 'badge', color, align: 'center' });
  }
}

/** The average of a single exam is a horizontal line across the chart. */
function createAveragePath(points: ChartPoint[], { width, scaleX, scaleY }: ChartLayout): string | null {
  const firstAverage = points[0]?.referenceValue;
  if (points.length === 1 && typeof firstAverage === 'number')
    return `M${GRID_LEFT} ${scaleY(firstAverage)} H${width}`;
  return line<ChartPoint>()
    .x((_, index) => scaleX(index))
    .y((point) => scaleY(point.referenceValue ?? 0))
    .defined((point) => typeof point.referenceValue === 'number')(points);
}

export function drawNetChart(pages: StudentPages, title: string, points: ChartPoint[], maxNet: number): void {
  const { pdf, texts } = pages;
  const box = pages.allocateBox(CHART_HEIGHT);
  const layout = createChartLayout(points, maxNet, box.width - 2 * CARD_PADDING);
  const getX = (_: ChartPoint, index: number): number => layout.scaleX(index);
  const getY = (point: ChartPoint): number => layout.scaleY(point.value);
  const averagePath = createAveragePath(points, layout);
  const createLegendItem = (label: string, strokeLine: typeof strokeNetLine): LegendItem => ({
    label,
    drawSymbol: ({ x, y }, width) => strokeLine(pdf, `M${x} ${y} h${width}`),
  });
  const legendItems = [createLegendItem(texts.student, strokeNetLine)];
  if (averagePath) legendItems.push(createLegendItem(texts.classAverage, strokeAverageLine));

  drawCard(pdf, box);
  drawLegend(pdf, legendItems, drawCardTitle(pdf, box, title));
  pdf.save().translate(box.x + CARD_PADDING, box.y);
  pdf.path(area(getX, layout.scaleY(0), getY)(points) ?? '').fill(COLORS.highlightFill);
  drawAxes(pages, points, layout);
  if (averagePath) strokeAverageLine(pdf, averagePath);
  strokeNetLine(pdf, line(getX, getY)(points) ?? '');
  drawMarkers(pages, points, layout);
  pdf.restore();
}
