import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnsentDelivery } from '@netrota/core/api/notifications';
import {
  MAX_DELIVERY_ATTEMPTS,
  UNSENT_STATUSES,
  type UnsentStatus,
} from '@netrota/core/domain/notifications';
import { StackHeader } from '../../components/headers/StackHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useUnsentDeliveries } from '../../hooks/queries/useNotifications';
import { DeliveryRow } from './DeliveryRow';

export function DeliveryLogScreen(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const [status, setStatus] = useState<UnsentStatus>();
  const deliveriesQuery = useUnsentDeliveries(status);
  const statusOptions = [
    { value: undefined, label: t('common:all') },
    ...UNSENT_STATUSES.map((value) => ({ value, label: t(`deliveries.statuses.${value}`) })),
  ];
  const header = (
    <>
      <StackHeader title={t('deliveries.title')} subtitle={t('deliveries.subtitle')} />
      <SegmentedControl options={statusOptions} value={status} onChange={setStatus} />
    </>
  );
  const empty = (
    <EmptyState
      icon={CircleCheck}
      title={t(status ? 'common:noMatch' : 'deliveries.emptyTitle')}
      message={t('deliveries.emptyMessage')}
    />
  );

  function renderNotice(deliveries: UnsentDelivery[]): ReactNode {
    if (deliveries.length === 0) return null;
    return deliveries.some((delivery) => delivery.failureReason) ? (
      <Notice text={t('deliveries.retryNote', { count: MAX_DELIVERY_ATTEMPTS })} />
    ) : (
      <Notice tone="warning" text={t('deliveries.setupNote')} />
    );
  }

  return (
    <Screen header={header}>
      <QueryView query={deliveriesQuery} skeleton={['rows']}>
        {(deliveries) => (
          <ScreenList
            items={deliveries}
            getKey={({ notificationId, channel }) => `${notificationId}:${channel}`}
            renderItem={(delivery) => <DeliveryRow delivery={delivery} />}
            header={renderNotice(deliveries)}
            empty={empty}
          />
        )}
      </QueryView>
    </Screen>
  );
}
