import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useAnnouncements } from '../../../hooks/queries/useAnnouncements';
import type { ScreenProps } from '../../../navigation/routes';
import { AnnouncementCard } from './AnnouncementCard';

export function AnnouncementListScreen({ navigation }: ScreenProps<'Announcement'>): ReactNode {
  const { t } = useTranslation('notifications');
  const announcementsQuery = useAnnouncements();
  return (
    <Screen header={<StackHeader title={t('announcements.title')} />}>
      <QueryView query={announcementsQuery} skeleton={['rows']}>
        {(announcements) => (
          <ScreenList
            layout="cards"
            items={announcements}
            getKey={(announcement) => announcement.id}
            renderItem={(announcement) => <AnnouncementCard announcement={announcement} />}
            empty={
              <EmptyState
                icon={Megaphone}
                title={t('announcements.emptyTitle')}
                message={t('announcements.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
      <ScreenFooter>
        <Button
          label={t('announcements.create')}
          icon={Plus}
          onPress={() => navigation.navigate('AnnouncementForm')}
        />
      </ScreenFooter>
    </Screen>
  );
}
