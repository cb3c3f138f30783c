import { compact, isNotNil, sumBy, uniq } from 'es-toolkit';
import type { NetSeries, ProgressReport, ReportScope, SubjectProgress } from '@netrota/core/api/results';
import { FORMATTERS } from '@netrota/core/domain/formatter';
import { countQuestions } from '@netrota/core/domain/net';
import { calculatePercent } from '@netrota/core/domain/successRate';
import { calculateAverageNet } from '@netrota/core/domain/trend';
import type { ProgressHandout } from '../handouts';
import { renderPdf } from '../pdf/renderPdf';
import { drawCard } from '../pdf/shapes';
import { drawText, joinDetails } from '../pdf/text';
import type { Report } from '../queries';
import { drawNetChart } from './netChart';
import { drawPrioritiesAndAbsences } from './prioritiesAndAbsences';
import { StudentPages } from './StudentPages';
import { drawSubjectProgress } from './subjectProgress';
import { drawSummary, type Figure } from './summary';
import { REPORT_TEXTS } from './texts';

const EMPTY_CARD_HEIGHT = 70;

function listFigures(
  { texts, formatter }: StudentPages,
  { points }: NetSeries,
  subjects: SubjectProgress[],
): Figure[] {
  const nets = points.map((point) => point.net);
  const classNets = points.map((point) => point.classAverageNet);
  const questionCount = sumBy(subjects, countQuestions);
  const correctCount = sumBy(subjects, (subject) => subject.correct);
  const createNetFigure = (label: string, net?: number | null): Figure | null =>
    typeof net === 'number' ? { label, value: formatter.formatNet(net) } : null;
  const rangeFigures = [
    createNetFigure(texts.firstNet, nets.at(0)),
    createNetFigure(texts.lastNet, nets.at(-1)),
    createNetFigure(texts.highestNet, Math.max(...nets)),
  ];
  return compact([
    ...(nets.length > 1 ? rangeFigures : []),
    { label: texts.questionCount, value: formatter.formatNumber(questionCount) },
    {
      label: texts.successRate,
      value: formatter.formatPercent(calculatePercent(correctCount, questionCount)),
    },
    // Only an average over the same exams is comparable with the student's.
    classNets.every(isNotNil) && createNetFigure(texts.classAverage, calculateAverageNet(classNets)),
  ]);
}

/** Draws the summary and the chart of `subject`, or of the total net without one. */
function drawSeries(
  pages: StudentPages,
  { exams, total, subjects }: ProgressReport,
  subject?: SubjectProgress,
): void {
  const { texts, formatter } = pages;
  const series = subject ?? total;
  const { points, averageNet, trend } = series;
  if (averageNet === null) return;
  const subjectName = subject && formatter.formatSubject(subject.subjectId);
  const maxNet = Math.max(...points.map((point) => point.questionCount));
  const badge = trend === null ? null : { value: formatter.formatSignedNet(trend), label: texts.perExam };
  const primaryNet = { label: joinDetails(texts.averageNet, subjectName), net: averageNet, maxNet, badge };
  drawSummary(pages, primaryNet, listFigures(pages, series, subject ? [subject] : subjects));
  const chartPoints = points.flatMap(({ examIndex, net, classAverageNet }) => {
    const exam = exams[examIndex];
    if (!exam) return [];
    const axisLabel = formatter.formatDate(exam.date, 'short');
    return [{ value: net, referenceValue: classAverageNet, axisLabel, title: exam.title }];
  });
  drawNetChart(pages, subjectName ?? texts.totalNet, chartPoints, maxNet);
}

function drawOverview(pages: StudentPages, progress: ProgressReport): void {
  if (progress.total.points.length > 0) return drawSeries(pages, progress);
  // Partial results have no total series, so the chart shows a subject, as it does in the app.
  if (progress.examCount > 0) return drawSeries(pages, progress, progress.subjects[0]);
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
