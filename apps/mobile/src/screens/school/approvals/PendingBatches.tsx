import type { BatchSummary } from '@netrota/core/api/schoolAttendance';
import type { Batch } from '@netrota/core/api/schoolLessons';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenList } from '../../../components/screen/ScreenList';
import { QueryView } from '../../../components/states/QueryView';
import { useApproveBatches, useBatches } from '../../../hooks/queries/useAttendance';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { showToast } from '../../../utils/toast';
import { toggleItem } from '../../../utils/toggleItem';
import { BatchActions } from './BatchActions';
import { BatchCard } from './BatchCard';
import { EmptyApprovals } from './EmptyApprovals';
import { RejectionSheet } from './RejectionSheet';

// One page holds a large institution's whole morning, so one action approves it.
const PAGE_SIZE = 200;

function PendingBatchList({ summaries }: { summaries: BatchSummary[] }): ReactNode {
  const { t } = useTranslation('school');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [summaryToReject, setSummaryToReject] = useState<BatchSummary>();
  const rejectionSheet = useDisclosure();
  const approval = useApproveBatches();
  const allBatches = summaries.map((summary) => summary.batch);
  const selectedBatches = allBatches.filter((batch) => selectedIds.includes(batch.id));
  const hasSelection = selectedBatches.length > 0;
  const footerBatches = hasSelection ? selectedBatches : allBatches;
  const approvingIds = approval.isPending ? approval.variables.body?.batches.map(({ id }) => id) : undefined;

  function approveBatches(batches: Batch[]): void {
    approval.mutate(
      { body: { batches } },
      { onSuccess: () => showToast(t('approvals.approved', { count: batches.length })) },
    );
  }

  function openRejectionSheet(summary: BatchSummary): void {
    setSummaryToReject(summary);
    rejectionSheet.onOpen();
  }

  const renderCard = (summary: BatchSummary): ReactNode => (
    <BatchCard
      summary={summary}
      isSelected={selectedIds.includes(summary.batch.id)}
      onPress={() => setSelectedIds(toggleItem(selectedIds, summary.batch.id))}
      actions={
        <BatchActions
          summary={summary}
          isApproving={approvingIds?.includes(summary.batch.id) ?? false}
          onApprove={() => approveBatches([summary.batch])}
          onReject={() => openRejectionSheet(summary)}
        />
      }
    />
  );

  return (
    <>
      <ScreenList
        layout="cards"
        items={summaries}
        getKey={(summary) => summary.batch.id}
        renderItem={renderCard}
        empty={<EmptyApprovals state="submitted" />}
      />
      {summaries.length > 0 && (
        <ScreenFooter>
          <Button
            icon={CheckCheck}
            label={t(hasSelection ? 'approvals.approveSelected' : 'approvals.approveAll', {
              count: footerBatches.length,
            })}
            isBusy={approval.isPending}
            onPress={() => approveBatches(footerBatches)}
          />
        </ScreenFooter>
      )}
      <RejectionSheet {...rejectionSheet} summary={summaryToReject} />
    </>
  );
}

export function PendingBatches(): ReactNode {
  const batchesQuery = useBatches({ status: 'submitted', limit: PAGE_SIZE });
  return (
    <QueryView query={batchesQuery} skeleton={['rows']}>
      {(summaries) => <PendingBatchList summaries={summaries} />}
    </QueryView>
  );
}
