import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { QueryView } from '../../../components/states/QueryView';
import { useComparedResults } from '../../../hooks/queries/useResults';
import type { ScreenProps } from '../../../navigation/routes';
import { ComparisonTable } from './ComparisonTable';
import { ComparisonSummary } from './ComparisonSummary';

export function CompareScreen({ route: { params } }: ScreenProps<'CompareExams'>): ReactNode {
  const { t } = useTranslation('results');
  const resultsQuery = useComparedResults(params.studentId, params.examIds);
  return (
    <Screen header={<StackHeader title={t('compare.title')} />}>
      <QueryView query={resultsQuery} skeleton={['summary', 'rows']}>
        {(results) => (
          <ScreenScroll>
            <ComparisonSummary studentId={params.studentId} results={results} />
            <ComparisonTable results={results} />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
