import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import {
  useCreateDeletionRequest,
  useOwnDeletionRequest,
  useWithdrawDeletionRequest,
} from '../../hooks/queries/useDeletionRequests';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { useUser } from '../../hooks/useUser';
import { showToast } from '../../utils/toast';

/** Requests the user's own deletion, or shows the open request and withdraws it. */
export function DataDeletionRow(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { formatInstant } = useInstantFormatter();
  const { role } = useUser();
  const request = useOwnDeletionRequest().data?.request;
  const creation = useCreateDeletionRequest();
  const withdrawal = useWithdrawDeletionRequest();
  const creationSheet = useDisclosure();
  const withdrawalSheet = useDisclosure();

  return (
    <>
      {request ? (
        <ListRow
          title={t('deletion.waiting')}
          subtitle={t('requests.requestedAt', { time: formatInstant(request.createdAt) })}
          leading={<IconTile icon={Hourglass} color="warning" />}
          isDisabled={withdrawal.isPending}
          onPress={withdrawalSheet.onOpen}
        />
      ) : (
        <ListRow
          title={t('deletion.title')}
          subtitle={t('deletion.subtitle')}
          leading={<IconTile icon={Trash2} color="error" />}
          isDisabled={creation.isPending}
          onPress={creationSheet.onOpen}
        />
      )}
      <ConfirmSheet
        {...creationSheet}
        title={t('deletion.title')}
        message={t('deletion.message', { erasedData: t(`erasedData.${role}`) })}
        confirmLabel={t('deletion.confirm')}
        isDestructive
        onConfirm={() => creation.mutate({}, { onSuccess: () => showToast(t('deletion.sent')) })}
      />
      <ConfirmSheet
        {...withdrawalSheet}
        title={t('deletion.waiting')}
        message={t('deletion.waitingMessage')}
        confirmLabel={t('deletion.withdraw')}
        cancelLabel={t('common:close')}
        onConfirm={() => withdrawal.mutate({}, { onSuccess: () => showToast(t('deletion.withdrawn')) })}
      />
    </>
  );
}
