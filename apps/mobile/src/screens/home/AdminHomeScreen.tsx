import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { QueryView } from '../../components/states/QueryView';
import { useAdminHome } from '../../hooks/queries/useHome';
import { useUser } from '../../hooks/useUser';
import { DeletionRequestsNotice } from '../account/DeletionRequestsNotice';
import { FollowUpStudents } from '../analytics/FollowUpStudents';
import { RecentExams } from '../exams/RecentExams';
import { AdminShortcuts } from '../institution/AdminShortcuts';
import { SetupChecklist } from '../institution/SetupChecklist';
import { PendingApprovalsCard } from '../school/PendingApprovalsCard';
import { HomeHeader } from './HomeHeader';

export function AdminHomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const homeQuery = useAdminHome();
  const header = (
    <HomeHeader
      notifications={homeQuery.data?.notifications}
      title={user.institutionName}
      subtitle={t('roles.admin')}
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={homeQuery} skeleton={['summary', 'tiles', 'rows']}>
        {(home) => (
          <ScreenScroll>
            <SetupChecklist summary={home.institution} />
            <PendingApprovalsCard summary={home.school} />
            <DeletionRequestsNotice summary={home.account} />
            <AdminShortcuts />
            <RecentExams exams={home.recentExams} onShowAll={() => navigation.navigate('Exams')} />
            <FollowUpStudents summary={home.analytics} />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
