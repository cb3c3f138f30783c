import { compact } from 'es-toolkit';
import type { PublisherScore, ResultDetail, SubjectResult } from '@netrota/core/api/results';
import { FORMATTERS } from '@netrota/core/domain/formatter';
import { countQuestions } from '@netrota/core/domain/net';
import type { ResultHandout } from '../handouts';
import { ANSWER_KINDS, drawAnswerBar, drawAnswerSegment } from '../pdf/indicators';
import { renderPdf } from '../pdf/renderPdf';
import { joinDetails } from '../pdf/text';
import type { Point } from '../pdf/theme';
import type { Report } from '../queries';
import { StudentPages } from './StudentPages';
import { drawSummary, type Figure } from './summary';
import { drawTable, type Column } from './table';
import { REPORT_TEXTS } from './texts';
import { drawTopics } from './topics';

const SCORE_KEYS = ['score', 'institutionRank', 'districtRank', 'provinceRank', 'generalRank'] as const;
const ANSWER_BAR_WIDTH = 100;
const SWATCH_WIDTH = 6;

function createBadge({ texts, formatter }: StudentPages, result: ResultDetail): Figure | null {
  if (result.isPartial) return { value: texts.partial, label: texts.partialNote };
  if (result.netChange === null) return null;
  return { value: formatter.formatSignedNet(result.netChange), label: texts.sincePrevious };
}

function drawResultSummary(pages: StudentPages, result: ResultDetail): void {
  const { texts, formatter } = pages;
  const { totalNet, classAverageNet, classRank, classSize, averageChange } = result;
  const figures = compact([
    ...ANSWER_KINDS.map((kind) => ({ label: texts.answers[kind], value: String(result[kind]) })),
    classRank !== null && { label: texts.classRank, value: `${classRank} / ${classSize}` },
    classAverageNet !== null && { label: texts.classAverage, value: formatter.formatNet(classAverageNet) },
    averageChange !== null && { label: texts.averageChange, value: formatter.formatSignedNet(averageChange) },
  ]);
  const badge = createBadge(pages, result);
  drawSummary(
    pages,
    { label: texts.totalNet, net: totalNet, maxNet: countQuestions(result), badge },
    figures,
  );
}

function drawScores(pages: StudentPages, scores: PublisherScore[]): void {
  const { texts, formatter } = pages;
  drawTable(pages, {
    title: texts.scores,
    rows: scores.filter((score) => SCORE_KEYS.some((key) => score[key] !== null)),
    getRowName: (score) => texts.scoreTypes[score.scoreType],
    columns: SCORE_KEYS.map((key) => ({
      label: texts[key],
      width: 72,
      isEmphasized: key === 'score',
      getValue: (score: PublisherScore) => score[key],
      formatValue: formatter.formatNumber,
    })),
  });
}

function drawSubjects(pages: StudentPages, subjects: SubjectResult[]): void {
  const { pdf, texts, formatter } = pages;
  const netColumn = { width: 50, formatValue: formatter.formatNet };
  const barColumn: Column<SubjectResult> = {
    label: '',
    width: ANSWER_BAR_WIDTH + 8,
    drawCell: (row, { x, y }) => drawAnswerBar(pdf, row, { x: x - ANSWER_BAR_WIDTH, y }, ANSWER_BAR_WIDTH),
  };
  const countColumns = ANSWER_KINDS.map((kind) => ({
    label: texts.answers[kind],
    width: 42,
    getValue: (row: SubjectResult) => row[kind],
    formatValue: formatter.formatNumber,
    drawLabelSymbol: ({ x, y }: Point) =>
      drawAnswerSegment(pdf, kind, { x: x - SWATCH_WIDTH, y }, SWATCH_WIDTH),
  }));
  drawTable(pages, {
    title: texts.subjects,
    rows: subjects,
    getRowName: (row) => formatter.formatSubject(row.subjectId),
    columns: [
      barColumn,
      ...countColumns,
      { ...netColumn, label: texts.net, isEmphasized: true, getValue: (row) => row.net },
      { ...netColumn, label: texts.classAverageShort, getValue: (row) => row.classAverageNet },
      { ...netColumn, label: texts.generalAverageShort, getValue: (row) => row.generalAverageNet },
    ],
  });
}

export function renderResultReport(report: Report<ResultHandout>): Promise<Buffer> {
  const { locale, handouts } = report;
  const reportName = REPORT_TEXTS[locale].resultTitle;
  return renderPdf({ title: reportName, locale }, handouts, (pdf, { student, result }) => {
    const detail = joinDetails(FORMATTERS[locale].formatDate(result.date, 'long'), result.publisher);
    const pages = new StudentPages(pdf, report, { student, reportName, title: result.title, detail });
    drawResultSummary(pages, result);
    drawScores(pages, result.scores);
    drawSubjects(pages, result.subjects);
    drawTopics(pages, result.topics);
    pages.drawFooters();
  });
}
