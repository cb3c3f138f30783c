import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassReport } from '@netrota/core/api/analyticsClasses';
import type { NetPoint, ReportScope } from '@netrota/core/api/results';
import { CardList } from '../../../components/Card';
import { findChartSubject, ReportChart } from '../../../components/results/ReportChart';
import { EmptyScope } from '../../../components/results/EmptyScope';
import { SubjectRates } from '../../../components/results/SubjectRates';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useClassProgress } from '../../../hooks/queries/useAnalytics';
import { ClassProgressReportRow } from '../../reports/ClassProgressReportRow';
import { WeakestTopics } from './WeakestTopics';

interface ClassProgressProps {
  classId: string;
  className: string;
  scope: ReportScope;
}

function findInstitutionAverage(
  report: ClassReport,
  subjectId: string | null,
  { examIndex }: NetPoint,
): number | null {
  const average = report.institutionAverages.find(
    (row) => row.subjectId === subjectId && row.examIndex === examIndex,
  );
  return average?.net ?? null;
}

function EmptyReport({ scope: { examType, startDate, endDate } }: { scope: ReportScope }): ReactNode {
  const { t } = useTranslation('analytics');
  if (startDate || endDate) return <EmptyScope />;
  return (
    <EmptyState
      icon={ChartLine}
      title={t('class.noExamsTitle', { examType })}
      message={t('class.noExamsMessage')}
    />
  );
}

export function ClassProgress({ classId, className, scope }: ClassProgressProps): ReactNode {
  const { t } = useTranslation('analytics');
  const reportQuery = useClassProgress(classId, scope);
  const [selectedSubjectId, setSelectedSubjectId] = useState<string | null>(null);
  const [scrollKey, setScrollKey] = useState(0);

  // The subject rows are below the chart, which a new key scrolls back into view.
  function showSubjectChart(pressedSubjectId: string): void {
    setSelectedSubjectId(pressedSubjectId);
    setScrollKey(scrollKey + 1);
  }

  function renderReport(report: ClassReport): ReactNode {
    if (report.examCount === 0) return <EmptyReport scope={scope} />;
    const subject = findChartSubject(report, selectedSubjectId);
    const subjectId = subject?.subjectId ?? null;
    return (
      <>
        <ReportChart
          report={report}
          scope={scope}
          subject={subject}
          onSubjectChange={setSelectedSubjectId}
          seriesLabel={t('class.title')}
          reference={{
            label: t('class.institutionAverage'),
            getNet: (point) => findInstitutionAverage(report, subjectId, point),
          }}
        />
        <WeakestTopics classId={classId} subjectId={subjectId} topics={report.topics} />
        {!subject && <SubjectRates subjects={report.subjects} onSubjectPress={showSubjectChart} />}
        <CardList>
          <ClassProgressReportRow classId={classId} className={className} scope={scope} />
        </CardList>
      </>
    );
  }

  return (
    <QueryView query={reportQuery} skeleton={['chart', 'rows']}>
      {(report) => <ScreenScroll key={scrollKey}>{renderReport(report)}</ScreenScroll>}
    </QueryView>
  );
}
