import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeletionRequest } from '@netrota/core/api/accountDeletion';
import { StackHeader } from '../../components/headers/StackHeader';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useCompleteDeletionRequest, useDeletionRequests } from '../../hooks/queries/useDeletionRequests';
import { useDisclosure } from '../../hooks/useDisclosure';
import { showToast } from '../../utils/toast';
import { DeletionRequestCard } from './DeletionRequestCard';

export function DeletionRequestsScreen(): ReactNode {
  const { t } = useTranslation('account');
  const requestsQuery = useDeletionRequests();
  const completion = useCompleteDeletionRequest();
  const sheet = useDisclosure();
  const [selectedRequest, setSelectedRequest] = useState<DeletionRequest>();

  function askForConfirmation(request: DeletionRequest): void {
    setSelectedRequest(request);
    sheet.onOpen();
  }

  function completeRequest(requestId: string): void {
    completion.mutate({ params: { requestId } }, { onSuccess: () => showToast(t('requests.erased')) });
  }

  return (
    <Screen header={<StackHeader title={t('requests.title')} />}>
      <QueryView query={requestsQuery} skeleton={['rows']}>
        {(requests) => (
          <ScreenList
            layout="cards"
            items={requests}
            getKey={(request) => request.id}
            renderItem={(request) => (
              <DeletionRequestCard
                request={request}
                isBusy={completion.isPending && completion.variables.params?.requestId === request.id}
                onErase={() => askForConfirmation(request)}
              />
            )}
            empty={
              <EmptyState
                icon={ShieldCheck}
                title={t('requests.emptyTitle')}
                message={t('requests.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
      {selectedRequest?.user && (
        <ConfirmSheet
          {...sheet}
          title={t('requests.eraseUser', { name: selectedRequest.user.fullName })}
          message={t('requests.confirmMessage', { erasedData: t(`erasedData.${selectedRequest.user.role}`) })}
          confirmLabel={t('requests.confirm')}
          isDestructive
          onConfirm={() => completeRequest(selectedRequest.id)}
        />
      )}
    </Screen>
  );
}
