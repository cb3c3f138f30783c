import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/headers/StackHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useMarkAllNotificationsRead, useNotifications } from '../../hooks/queries/useNotifications';
import { useUser } from '../../hooks/useUser';
import { showToast } from '../../utils/toast';
import { NotificationRow } from './NotificationRow';
import { PermissionPrompt } from './PermissionPrompt';

export function NotificationListScreen(): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const { role } = useUser();
  const notificationsQuery = useNotifications();
  const markAllRead = useMarkAllNotificationsRead();
  const mayHaveUnread = notificationsQuery.hasNextPage || notificationsQuery.data?.some(({ read }) => !read);

  const markAllReadButton = mayHaveUnread && (
    <IconButton
      icon={CheckCheck}
      accessibilityLabel={t('markAllRead')}
      isBusy={markAllRead.isPending}
      onPress={() => markAllRead.mutate({}, { onSuccess: () => showToast(t('markedAllRead')) })}
    />
  );

  return (
    <Screen header={<StackHeader title={t('common:notifications')} action={markAllReadButton} />}>
      <QueryView query={notificationsQuery} skeleton={['rows']}>
        {(notifications) => (
          <ScreenList
            items={notifications}
            getKey={(notification) => notification.id}
            renderItem={(notification) => <NotificationRow notification={notification} />}
            header={<PermissionPrompt />}
            empty={<EmptyState icon={Bell} title={t('empty.title')} message={t(`empty.${role}`)} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
