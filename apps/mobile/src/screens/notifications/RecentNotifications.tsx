import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationSummary } from '@netrota/core/api/notifications';
import { CardList } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { NotificationRow } from './NotificationRow';

export function RecentNotifications({ summary: { recent } }: { summary: NotificationSummary }): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const navigation = useNavigation();
  const showAllAction = { label: t('common:all'), onPress: () => navigation.navigate('Notifications') };
  return (
    <>
      <SectionHeader title={t('recent')} action={recent.length > 0 ? showAllAction : undefined} />
      <CardList>
        {recent.map((notification) => (
          <NotificationRow key={notification.id} notification={notification} />
        ))}
        {recent.length === 0 && (
          <ListRow
            title={t('empty.title')}
            subtitle={t('empty.parent')}
            leading={<IconTile icon={Bell} color="neutral" />}
          />
        )}
      </CardList>
    </>
  );
}
