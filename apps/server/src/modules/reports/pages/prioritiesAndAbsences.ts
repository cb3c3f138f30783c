import { getStudyItemName, type Priority } from '@netrota/core/domain/priorities';
import type { ProgressHandout } from '../handouts';
import { CARD_HEADER_HEIGHT, drawCard, drawCardTitle, drawDivider, splitBox } from '../pdf/shapes';
import { drawText, joinDetails } from '../pdf/text';
import { CARD_PADDING, COLORS, type Box } from '../pdf/theme';
import type { StudentPages } from './StudentPages';
import { drawFigures } from './summary';

const CARD_HEIGHT = 140;
const PRIORITY_CARD_WIDTH = 314;
const PRIORITY_ROW_HEIGHT = 21;
const ABSENCE_TOTALS_HEIGHT = 40;
const ABSENCE_ROW_HEIGHT = 17;

function drawPriorities(
  { pdf, texts, formatter, metadata }: StudentPages,
  box: Box,
  priorities: Priority[],
): void {
  drawCard(pdf, box, 'highlightFill');
  const titleEnd = drawCardTitle(pdf, box, texts.priorities);
  const x = box.x + CARD_PADDING;
  const getRowY = (index: number): number => box.y + CARD_HEADER_HEIGHT + (index + 0.5) * PRIORITY_ROW_HEIGHT;
  if (priorities.length === 0) drawText(pdf, texts.noPriorities, { x, y: getRowY(0) });
  else drawText(pdf, texts.priorityScope, { ...titleEnd, variant: 'caption', align: 'right' });

  for (const [index, priority] of priorities.entries()) {
    const y = getRowY(index);
    const name = getStudyItemName(priority, metadata.locale);
    const subject =
      priority.topicId === null ? texts.wholeSubject : formatter.formatSubject(priority.subjectId);
    pdf.circle(x + 7, y - 0.4, 7).fill(COLORS.highlight);
    drawText(pdf, String(index + 1), { x: x + 7, y, variant: 'badge', align: 'center' });
    drawText(pdf, name, { x: x + 21, y, variant: 'label', maxWidth: 168 });
    drawText(pdf, subject, { x: titleEnd.x - 34, y, variant: 'caption', align: 'right', maxWidth: 60 });
    drawText(pdf, formatter.formatNet(priority.netLossPerExam), {
      x: titleEnd.x,
      y,
      variant: 'value',
      align: 'right',
    });
  }
}

function drawAbsences({ pdf, texts, formatter }: StudentPages, box: Box, handout: ProgressHandout): void {
  const { termName = '', absentCount = 0, lateCount = 0, excusedCount = 0 } = handout.termAbsences ?? {};
  drawCard(pdf, box);
  const titleEnd = drawCardTitle(pdf, box, texts.absences);
  drawText(pdf, termName, { ...titleEnd, variant: 'caption', align: 'right', maxWidth: 100 });
  drawFigures(pdf, { ...box, y: box.y + CARD_HEADER_HEIGHT - 2, height: ABSENCE_TOTALS_HEIGHT }, [
    { label: texts.absentLessons, value: String(absentCount) },
    { label: texts.marks.late, value: String(lateCount) },
    { label: texts.marks.excused, value: String(excusedCount) },
  ]);

  const rows = handout.recentAbsences.map(({ date, subjectId, mark }) => ({
    lesson: joinDetails(formatter.formatDate(date, 'short'), formatter.formatSubject(subjectId)),
    mark: texts.marks[mark],
  }));
  if (rows.length === 0) rows.push({ lesson: texts.noAbsences, mark: '' });
  for (const [index, { lesson, mark }] of rows.entries()) {
    const top = box.y + CARD_HEADER_HEIGHT + ABSENCE_TOTALS_HEIGHT + index * ABSENCE_ROW_HEIGHT;
    const y = top + ABSENCE_ROW_HEIGHT / 2 + 0.5;
    drawDivider(pdf, box, top);
    drawText(pdf, lesson, { x: box.x + CARD_PADDING, y, maxWidth: 135 });
    drawText(pdf, mark, { x: titleEnd.x, y, variant: 'badge', align: 'right' });
  }
}

export function drawPrioritiesAndAbsences(pages: StudentPages, handout: ProgressHandout): void {
  const [priorityBox, absenceBox] = splitBox(pages.allocateBox(CARD_HEIGHT), PRIORITY_CARD_WIDTH);
  drawPriorities(pages, priorityBox, handout.priorities);
  drawAbsences(pages, absenceBox, handout);
}
