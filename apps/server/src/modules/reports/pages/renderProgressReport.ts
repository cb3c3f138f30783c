import { compact, uniq } from 'es-toolkit';
import type { NetSeries, ProgressReport, ReportScope } from '@netrota/core/api/results';
import { FORMATTERS } from '@netrota/core/domain/formatter';
import type { ProgressHandout } from '../handouts';
import { renderPdf } from '../pdf/renderPdf';
import { drawCard } from '../pdf/shapes';
import { drawText, joinDetails } from '../pdf/text';
import type { Report } from '../queries';
import { drawNetChart } from './netChart';
import { drawPrioritiesAndAbsences } from './prioritiesAndAbsences';
import { StudentPages } from './StudentPages';
import { drawSubjectProgress } from './subjectProgress';
import { drawSummary } from './summary';
import { REPORT_TEXTS } from './texts';

const EMPTY_CARD_HEIGHT = 70;

/** `subjectName` is `null` for the total net. */
function drawSeries(
  pages: StudentPages,
  exams: ProgressReport['exams'],
  { points, averageNet, trend }: NetSeries,
  subjectName: string | null,
): void {
  const { texts, formatter } = pages;
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || averageNet === null) return;
  const maxNet = Math.max(...points.map((point) => point.questionCount));
  const badge = trend === null ? null : { value: formatter.formatSignedNet(trend), label: texts.perExam };
  drawSummary(pages, { label: joinDetails(texts.averageNet, subjectName), net: averageNet, maxNet, badge }, [
    { label: texts.firstNet, value: formatter.formatNet(firstPoint.net) },
    { label: texts.lastNet, value: formatter.formatNet(lastPoint.net) },
    { label: texts.highestNet, value: formatter.formatNet(Math.max(...points.map((point) => point.net))) },
  ]);
  const chartPoints = points.flatMap(({ examIndex, net, classAverageNet }) => {
    const exam = exams[examIndex];
    if (!exam) return [];
    const axisLabel = formatter.formatDate(exam.date, 'short');
    return [{ value: net, referenceValue: classAverageNet, axisLabel, title: exam.title }];
  });
  drawNetChart(pages, subjectName ?? texts.totalNet, chartPoints, maxNet);
}

function drawOverview(pages: StudentPages, { exams, total, subjects }: ProgressReport): void {
  if (total.points.length > 0) return drawSeries(pages, exams, total, null);
  // Partial results have no total series, so the chart shows a subject, as it does in the app.
  const [subject] = subjects;
  if (subject) return drawSeries(pages, exams, subject, pages.formatter.formatSubject(subject.subjectId));
  const box = pages.allocateBox(EMPTY_CARD_HEIGHT);
  const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  drawCard(pages.pdf, box);
  drawText(pages.pdf, pages.texts.noResults, { ...center, variant: 'label', align: 'center' });
}

export function renderProgressReport(report: Report<ProgressHandout>, scope: ReportScope): Promise<Buffer> {
  const { locale, handouts } = report;
  const { progressTitle: reportName, formatExamCount } = REPORT_TEXTS[locale];
  return renderPdf({ title: reportName, locale }, handouts, (pdf, handout) => {
    const { student, progress } = handout;
    const boundaryDates = compact([progress.exams.at(0), progress.exams.at(-1)]).map((exam) =>
      FORMATTERS[locale].formatDate(exam.date, 'long'),
    );
    const pages = new StudentPages(pdf, report, {
      student,
      reportName,
      title: joinDetails(scope.examType, formatExamCount(progress.examCount)),
      detail: uniq(boundaryDates).join(' – '),
    });
    drawOverview(pages, progress);
    drawSubjectProgress(pages, progress.subjects);
    drawPrioritiesAndAbsences(pages, handout);
    pages.drawFooters();
  });
}
