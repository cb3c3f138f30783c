import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgressReport } from '@netrota/core/api/results';
import { calculateSuccessPercent, sortBySuccessRate } from '@netrota/core/domain/successRate';
import { CardList } from '../../../components/Card';
import { ChipGroup } from '../../../components/ChipGroup';
import { NetChartCard } from '../../../components/results/NetChartCard';
import { RateRow } from '../../../components/results/RateRow';
import { ScopeCaption } from '../../../components/results/ScopeCaption';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter } from '../../../hooks/useFormatter';
import { getSubjectAppearance } from '../../../theme/subjectAppearance';
import { ReportView, type ReportSelection } from '../ReportView';
import { TopicTable } from './TopicTable';

interface ProgressViewProps extends ReportSelection {
  /** `null` selects the total net. */
  subjectId: string | null;
  onSubjectChange: (subjectId: string | null) => void;
}

function ProgressContent({
  report,
  studentId,
  scope,
  subjectId,
  onSubjectChange,
}: ProgressViewProps & { report: ProgressReport }): ReactNode {
  const { t } = useTranslation('results');
  const { formatNet, formatSubject } = useFormatter();
  // A scope with only partial results has no total series, so it opens on a subject.
  const hasTotal = report.total.points.length > 0;
  const subject =
    report.subjects.find((row) => row.subjectId === subjectId) ?? (hasTotal ? undefined : report.subjects[0]);
  const options = [
    ...(hasTotal ? [{ value: null, label: t('total') }] : []),
    ...report.subjects.map((row) => ({ value: row.subjectId, label: formatSubject(row.subjectId) })),
  ];
  return (
    <>
      <ChipGroup options={options} value={subject?.subjectId ?? null} onChange={onSubjectChange} />
      <NetChartCard
        key={subject?.subjectId}
        series={subject ?? report.total}
        exams={report.exams}
        color={subject ? getSubjectAppearance(subject.subjectId).color : 'primary'}
        seriesLabel={t('progress.student')}
      />
      <ScopeCaption scope={scope} exams={report.exams} />
      <SectionHeader
        title={t(subject ? 'progress.topics' : 'progress.subjects')}
        detail={t('progress.weakestFirst')}
      />
      {subject ? (
        <TopicTable
          studentId={studentId}
          subjectId={subject.subjectId}
          topics={report.topics.filter((topic) => topic.subjectId === subject.subjectId)}
        />
      ) : (
        <CardList>
          {sortBySuccessRate(report.subjects).map((row) => (
            <RateRow
              key={row.subjectId}
              title={formatSubject(row.subjectId)}
              detail={t('progress.averageValue', { net: formatNet(row.averageNet ?? 0) })}
              percent={calculateSuccessPercent(row)}
              onPress={() => onSubjectChange(row.subjectId)}
            />
          ))}
        </CardList>
      )}
    </>
  );
}

export function ProgressView(props: ProgressViewProps): ReactNode {
  return (
    <ReportView studentId={props.studentId} scope={props.scope} skeleton={['chart', 'rows']}>
      {(report) => <ProgressContent {...props} report={report} />}
    </ReportView>
  );
}
