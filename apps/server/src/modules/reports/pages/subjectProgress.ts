import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { NetPoint, SubjectProgress } from '@netrota/core/api/results';
import { calculateSuccessPercent, getStrengthLevel } from '@netrota/core/domain/successRate';
import { drawRateBadge } from '../pdf/indicators';
import type { Pdf } from '../pdf/renderPdf';
import { COLORS, type Point } from '../pdf/theme';
import type { StudentPages } from './StudentPages';
import { drawTable } from './table';

const SPARKLINE = { width: 110, height: 11 };

function drawSparkline(pdf: Pdf, points: NetPoint[], end: Point): void {
  const nets = points.map((point) => point.net);
  const lastNet = nets.at(-1);
  if (lastNet === undefined || nets.length < 2) return;
  const scaleX = scaleLinear([0, nets.length - 1], [end.x - SPARKLINE.width, end.x]);
  const scaleY = scaleLinear(
    [Math.min(...nets), Math.max(...nets)],
    [end.y + SPARKLINE.height / 2, end.y - SPARKLINE.height / 2],
  );
  const path = line<number>((_, index) => scaleX(index), scaleY)(nets) ?? '';
  pdf.save().lineWidth(0.9).lineJoin('round').path(path).stroke(COLORS.onSurfaceMuted).restore();
  pdf.circle(end.x, scaleY(lastNet), 1.8).fill(COLORS.onSurface);
}

export function drawSubjectProgress(pages: StudentPages, subjects: SubjectProgress[]): void {
  const { pdf, texts, formatter } = pages;
  const netColumn = { width: 58, formatValue: formatter.formatNet };

  function drawSuccessRate(row: SubjectProgress, end: Point): void {
    const percent = calculateSuccessPercent(row);
    drawRateBadge(pdf, formatter.formatPercent(percent), getStrengthLevel(percent), end);
  }

  drawTable(pages, {
    title: texts.subjects,
    rows: subjects,
    getRowName: (row) => formatter.formatSubject(row.subjectId),
    columns: [
      { label: '', width: SPARKLINE.width + 8, drawCell: (row, end) => drawSparkline(pdf, row.points, end) },
      { ...netColumn, label: texts.lastNet, getValue: (row) => row.points.at(-1)?.net ?? null },
      { ...netColumn, label: texts.averageNetShort, isEmphasized: true, getValue: (row) => row.averageNet },
      {
        ...netColumn,
        label: texts.trend,
        getValue: (row) => row.trend,
        formatValue: formatter.formatSignedNet,
      },
      { label: texts.successRate, width: 70, drawCell: drawSuccessRate },
    ],
  });
}
