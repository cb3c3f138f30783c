import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgressReport } from '@netrota/core/api/results';
import { CardList } from '../../../components/Card';
import { findChartSubject, ReportChart } from '../../../components/results/ReportChart';
import { SubjectRates } from '../../../components/results/SubjectRates';
import { SectionHeader } from '../../../components/SectionHeader';
import { ProgressReportRow } from '../../reports/ProgressReportRow';
import { ReportView, type ReportSelection } from '../ReportView';
import { TopicTable } from './TopicTable';

interface ProgressViewProps extends ReportSelection {
  /** `null` selects the total net. */
  subjectId: string | null;
  onSubjectChange: (subjectId: string | null) => void;
}

export function ProgressView({ studentId, scope, subjectId, onSubjectChange }: ProgressViewProps): ReactNode {
  const { t } = useTranslation('results');
  const [scrollKey, setScrollKey] = useState(0);

  // The subject rows are below the chart, which a new key scrolls back into view.
  function showSubjectChart(pressedSubjectId: string): void {
    onSubjectChange(pressedSubjectId);
    setScrollKey(scrollKey + 1);
  }

  function renderReport(report: ProgressReport): ReactNode {
    const subject = findChartSubject(report, subjectId);
    return (
      <>
        <ReportChart
          report={report}
          scope={scope}
          subject={subject}
          onSubjectChange={onSubjectChange}
          seriesLabel={t('progress.student')}
        />
        {subject ? (
          <>
            <SectionHeader title={t('progress.topics')} detail={t('progress.weakestFirst')} />
            <TopicTable
              studentId={studentId}
              subjectId={subject.subjectId}
              topics={report.topics.filter((topic) => topic.subjectId === subject.subjectId)}
            />
          </>
        ) : (
          <SubjectRates subjects={report.subjects} onSubjectPress={showSubjectChart} />
        )}
        <CardList>
          <ProgressReportRow studentId={studentId} scope={scope} />
        </CardList>
      </>
    );
  }

  return (
    <ReportView studentId={studentId} scope={scope} skeleton={['chart', 'rows']} scrollKey={scrollKey}>
      {renderReport}
    </ReportView>
  );
}
