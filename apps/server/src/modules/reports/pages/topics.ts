import type { TopicResult } from '@netrota/core/api/results';
import { sortBySubject } from '@netrota/core/domain/curriculum';
import {
  calculateSuccessPercent,
  getStrengthLevel,
  sortBySuccessRate,
  STRENGTH_LEVELS,
} from '@netrota/core/domain/successRate';
import {
  ANSWER_KINDS,
  drawLegend,
  drawRateBadge,
  drawStrengthMark,
  RATE_BADGE_WIDTH,
  type LegendItem,
} from '../pdf/indicators';
import { CARD_HEADER_HEIGHT, drawCard, drawCardTitle } from '../pdf/shapes';
import { drawText } from '../pdf/text';
import { CARD_PADDING, COLORS, CONTENT_WIDTH, type Point } from '../pdf/theme';
import type { StudentPages } from './StudentPages';
import { fillTopicColumns, type TopicRow } from './topicColumns';

const ROW_HEIGHT = 13.2;
const MIN_ROW_COUNT = 4;
const COLUMN_GAP = 20;
const COLUMN_WIDTH = (CONTENT_WIDTH - 2 * CARD_PADDING - COLUMN_GAP) / 2;
const COUNT_WIDTH = 13;
const NAME_WIDTH = COLUMN_WIDTH - RATE_BADGE_WIDTH - ANSWER_KINDS.length * COUNT_WIDTH - 4;
const CARD_INSET_HEIGHT = CARD_HEADER_HEIGHT + 7;

function getCountX(rowX: number, countIndex: number): number {
  return rowX + NAME_WIDTH + (countIndex + 0.6) * COUNT_WIDTH;
}

function drawSubjectHeading(
  { pdf, texts, formatter }: StudentPages,
  subjectId: string,
  { x, y }: Point,
): void {
  pdf.roundedRect(x - 4, y - 6.5, COLUMN_WIDTH + 8, 12.5, 4).fill(COLORS.surfaceMuted);
  drawText(pdf, formatter.formatSubject(subjectId), { x, y, variant: 'label' });
  ANSWER_KINDS.forEach((kind, index) =>
    drawText(pdf, texts.answerInitials[kind], {
      x: getCountX(x, index),
      y,
      variant: 'caption',
      align: 'center',
    }),
  );
  drawText(pdf, texts.successRate, { x: x + COLUMN_WIDTH - 4, y, variant: 'caption', align: 'right' });
}

function drawTopic({ pdf, formatter }: StudentPages, topic: TopicResult, { x, y }: Point): void {
  const percent = calculateSuccessPercent(topic);
  const style = { y, variant: 'caption', color: 'onSurface' } as const;
  drawText(pdf, formatter.formatTopic(topic), { ...style, x, maxWidth: NAME_WIDTH });
  ANSWER_KINDS.forEach((kind, index) =>
    drawText(pdf, String(topic[kind]), { ...style, x: getCountX(x, index), align: 'center' }),
  );
  drawRateBadge(pdf, formatter.formatPercent(percent), getStrengthLevel(percent), { x: x + COLUMN_WIDTH, y });
}

function drawTopicCard(pages: StudentPages, columns: TopicRow[][]): void {
  const { pdf, texts } = pages;
  const rowCount = Math.max(...columns.map((rows) => rows.length));
  const box = pages.allocateBox(CARD_INSET_HEIGHT + rowCount * ROW_HEIGHT);
  const legendItems = STRENGTH_LEVELS.map<LegendItem>((level) => ({
    label: texts.levels[level],
    drawSymbol: ({ x, y }, width) => drawStrengthMark(pdf, level, { x: x + width - 3, y }),
  }));
  drawCard(pdf, box);
  drawLegend(pdf, legendItems, drawCardTitle(pdf, box, texts.topics));
  for (const [columnIndex, rows] of columns.entries()) {
    const x = box.x + CARD_PADDING + columnIndex * (COLUMN_WIDTH + COLUMN_GAP);
    for (const [rowIndex, row] of rows.entries()) {
      const y = box.y + CARD_HEADER_HEIGHT + (rowIndex + 0.5) * ROW_HEIGHT;
      if ('topicId' in row) drawTopic(pages, row, { x, y });
      else drawSubjectHeading(pages, row.subjectId, { x, y });
    }
  }
}

/** Lists the topics by subject, weakest first, in two columns on as many pages as they need. */
export function drawTopics(pages: StudentPages, topics: TopicResult[]): void {
  let pendingTopics = sortBySubject(sortBySuccessRate(topics));
  while (pendingTopics.length > 0) {
    const freeHeight = pages.ensureHeight(CARD_INSET_HEIGHT + MIN_ROW_COUNT * ROW_HEIGHT);
    const maxRowCount = Math.floor((freeHeight - CARD_INSET_HEIGHT) / ROW_HEIGHT);
    const { columns, remainingTopics } = fillTopicColumns(pendingTopics, maxRowCount);
    drawTopicCard(pages, columns);
    pendingTopics = remainingTopics;
  }
}
