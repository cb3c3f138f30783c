import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { QueryView } from '../../components/states/QueryView';
import { useAdminHome } from '../../hooks/queries/useHome';
import { useUser } from '../../hooks/useUser';
import { RecentExams } from '../exams/RecentExams';
import { HomeHeader } from './HomeHeader';

export function AdminHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const homeQuery = useAdminHome();
  const header = <HomeHeader title={user.institutionName} subtitle={t('roles.admin')} />;
  return (
    <Screen header={header}>
      <QueryView query={homeQuery} skeleton={['summary', 'tiles', 'rows']}>
        {(home) => (
          <ScreenScroll>
            <RecentExams exams={home.recentExams} onShowAll={() => navigation.navigate('Exams')} />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
