import type { BatchQuery } from '@netrota/core/api/schoolAttendance';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useBatches } from '../../../hooks/queries/useAttendance';
import { useOpenLesson } from '../useOpenLesson';
import { BatchCard } from './BatchCard';
import { EmptyApprovals } from './EmptyApprovals';

export function BatchList(filter: Pick<BatchQuery, 'status' | 'classId' | 'search'>): ReactNode {
  const { t } = useTranslation(['school', 'common']);
  const openLesson = useOpenLesson();
  const batchesQuery = useBatches(filter);
  const empty =
    filter.classId || filter.search ? (
      <EmptyState icon={SearchX} title={t('common:noMatch')} message={t('approvals.noMatch')} />
    ) : (
      <EmptyApprovals state={filter.status} />
    );
  return (
    <QueryView query={batchesQuery} skeleton={['rows']}>
      {(summaries) => (
        <ScreenList
          layout="cards"
          items={summaries}
          getKey={(summary) => summary.batch.id}
          renderItem={(summary) => <BatchCard summary={summary} onPress={() => openLesson(summary)} />}
          empty={empty}
        />
      )}
    </QueryView>
  );
}
