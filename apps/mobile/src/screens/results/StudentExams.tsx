import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportScope, ResultSummary } from '@netrota/core/api/results';
import { DEFAULT_LAST_EXAM_COUNT, ScopeSelector } from '../../components/results/ScopeSelector';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useResults } from '../../hooks/queries/useResults';
import { listResultTypes, type ResultFilter } from './list/resultFilter';
import { ResultFilterButton } from './list/ResultFilterButton';
import { ResultList } from './list/ResultList';
import { ProgressView } from './progress/ProgressView';
import { StrengthMapView } from './strengthMap/StrengthMapView';

const SEGMENTS = ['results', 'progress', 'strengthMap'] as const;
export type ExamsSegment = (typeof SEGMENTS)[number];

interface StudentExamsProps {
  studentId: string;
  segment: ExamsSegment;
  onSegmentChange: (segment: ExamsSegment) => void;
  renderHeader: (action: ReactNode) => ReactNode;
}

function createDefaultScope(results: ResultSummary[]): ReportScope | undefined {
  const [examType] = listResultTypes(results);
  return examType && { examType, lastExamCount: DEFAULT_LAST_EXAM_COUNT };
}

/** Results, Progress and Strength map of one student, for every role. */
export function StudentExams({
  studentId,
  segment,
  onSegmentChange,
  renderHeader,
}: StudentExamsProps): ReactNode {
  const { t } = useTranslation('results');
  const resultsQuery = useResults(studentId);
  const results = resultsQuery.data?.items ?? [];
  const [filter, setFilter] = useState<ResultFilter>({});
  const [selectedScope, setSelectedScope] = useState<ReportScope>();
  const [subjectId, setSubjectId] = useState<string | null>(null);
  const scope = selectedScope ?? createDefaultScope(results);

  function openSubjectProgress(selectedSubjectId: string): void {
    setSubjectId(selectedSubjectId);
    onSegmentChange('progress');
  }

  function renderAction(): ReactNode {
    if (!scope) return null;
    if (segment === 'results')
      return <ResultFilterButton results={results} filter={filter} onChange={setFilter} />;
    return <ScopeSelector scope={scope} examTypes={listResultTypes(results)} onChange={setSelectedScope} />;
  }

  function renderContent(): ReactNode {
    if (scope && segment === 'progress')
      return (
        <ProgressView
          studentId={studentId}
          scope={scope}
          subjectId={subjectId}
          onSubjectChange={setSubjectId}
        />
      );
    if (scope && segment === 'strengthMap')
      return <StrengthMapView studentId={studentId} scope={scope} onSubjectPress={openSubjectProgress} />;
    return (
      <QueryView query={resultsQuery} skeleton={['rows']}>
        {({ items }) =>
          items.length > 0 ? (
            <ResultList
              studentId={studentId}
              results={items}
              filter={filter}
              onClearFilter={() => setFilter({})}
            />
          ) : (
            <ScreenScroll>
              <EmptyState icon={ChartLine} title={t('empty.title')} message={t('empty.message')} />
            </ScreenScroll>
          )
        }
      </QueryView>
    );
  }

  const header = (
    <>
      {renderHeader(renderAction())}
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={onSegmentChange}
      />
    </>
  );
  return <Screen header={header}>{renderContent()}</Screen>;
}
