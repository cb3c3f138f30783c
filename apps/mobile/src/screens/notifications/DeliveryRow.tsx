import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnsentDelivery } from '@netrota/core/api/notifications';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { joinDetails } from '../../utils/joinDetails';

const CHANNEL_TILES = {
  push: { icon: Smartphone, color: 'blue' },
  whatsapp: { icon: MessageCircle, color: 'success' },
} as const;

export function DeliveryRow({ delivery }: { delivery: UnsentDelivery }): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const { formatInstant } = useInstantFormatter();
  const { channel, failureReason } = delivery;
  return (
    <ListRow
      title={delivery.recipientName}
      subtitle={joinDetails(t(`common:roles.${delivery.recipientRole}`), delivery.title)}
      leading={<IconTile {...CHANNEL_TILES[channel]} />}
    >
      <AppText variant="label" color={failureReason ? 'error' : 'warning'}>
        {joinDetails(
          t(`deliveries.channels.${channel}`),
          t(`deliveries.reasons.${failureReason ?? 'not_configured'}`),
        )}
      </AppText>
      <AppText variant="caption">
        {joinDetails(
          formatInstant(delivery.attemptedAt),
          failureReason && t('deliveries.attemptCount', { count: delivery.attemptCount }),
        )}
      </AppText>
    </ListRow>
  );
}
