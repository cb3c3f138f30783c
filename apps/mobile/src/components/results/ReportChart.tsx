import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgressReport, ReportScope, SubjectProgress } from '@netrota/core/api/results';
import { useFormatter } from '../../hooks/useFormatter';
import { getSubjectAppearance } from '../../theme/subjectAppearance';
import { ChipGroup } from '../ChipGroup';
import { NetChartCard, type ReferenceSeries } from './NetChartCard';
import { ScopeCaption } from './ScopeCaption';

interface ReportChartProps {
  report: ProgressReport;
  scope: ReportScope;
  /** `undefined` plots the total net. */
  subject: SubjectProgress | undefined;
  onSubjectChange: (subjectId: string | null) => void;
  seriesLabel: string;
  reference?: ReferenceSeries;
}

function hasTotalSeries(report: ProgressReport): boolean {
  return report.total.points.length > 0;
}

/** A report with only partial results has no total series, so it falls back to its first subject. */
export function findChartSubject(
  report: ProgressReport,
  subjectId: string | null,
): SubjectProgress | undefined {
  const defaultSubject = hasTotalSeries(report) ? undefined : report.subjects[0];
  return report.subjects.find((subject) => subject.subjectId === subjectId) ?? defaultSubject;
}

/** A report's subject chips, the chart of the selected one, and the scope's caption. */
export function ReportChart({
  report,
  scope,
  subject,
  onSubjectChange,
  ...chartProps
}: ReportChartProps): ReactNode {
  const { t } = useTranslation('results');
  const { formatSubject } = useFormatter();
  const options = [
    ...(hasTotalSeries(report) ? [{ value: null, label: t('total') }] : []),
    ...report.subjects.map(({ subjectId }) => ({ value: subjectId, label: formatSubject(subjectId) })),
  ];
  return (
    <>
      <ChipGroup options={options} value={subject?.subjectId ?? null} onChange={onSubjectChange} />
      <NetChartCard
        key={subject?.subjectId}
        title={subject && formatSubject(subject.subjectId)}
        series={subject ?? report.total}
        exams={report.exams}
        color={subject ? getSubjectAppearance(subject.subjectId).color : 'primary'}
        {...chartProps}
      />
      <ScopeCaption scope={scope} exams={report.exams} />
    </>
  );
}
