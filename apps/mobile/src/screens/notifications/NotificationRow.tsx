import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Notification } from '@netrota/core/api/notifications';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { PressableScale } from '../../components/PressableScale';
import { useMarkNotificationRead } from '../../hooks/queries/useNotifications';
import { useInstantFormatter } from '../../hooks/useInstantFormatter';
import { openNotification } from '../../navigation/openNotification';
import { RADII, SPACING } from '../../theme/metrics';
import { createStyleHook } from '../../theme/useTheme';
import { joinDetails } from '../../utils/joinDetails';
import { NotificationIcon } from './NotificationIcon';

export function NotificationRow({ notification }: { notification: Notification }): ReactNode {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const markRead = useMarkNotificationRead();
  const { id, title, body, read, createdAt } = notification;
  const time = useInstantFormatter().formatInstant(createdAt);

  function handlePress(): void {
    if (!read) markRead.mutate({ params: { notificationId: id } });
    openNotification(notification);
  }

  return (
    <PressableScale aria-label={joinDetails(!read && t('unread'), title, body, time)} onPress={handlePress}>
      <ListRow
        title={title}
        leading={<NotificationIcon notification={notification} />}
        trailing={!read && <View style={styles.unreadDot} />}
      >
        <AppText variant="caption" numberOfLines={2}>
          {body}
        </AppText>
        <AppText variant="tiny" color="onSurfaceMuted" style={styles.time}>
          {time}
        </AppText>
      </ListRow>
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) => ({
  time: { marginTop: 2 },
  unreadDot: {
    width: SPACING.sm,
    height: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.errorBar,
  },
}));
