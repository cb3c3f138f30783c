import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { QueryView } from '../../components/states/QueryView';
import { useTeacherHome } from '../../hooks/queries/useHome';
import { useUser } from '../../hooks/useUser';
import { RecentExams } from '../exams/RecentExams';
import { HomeHeader } from './HomeHeader';

export function TeacherHomeScreen(): ReactNode {
  const user = useUser();
  const homeQuery = useTeacherHome();
  const header = <HomeHeader title={user.fullName} subtitle={user.institutionName} />;
  return (
    <Screen header={header}>
      <QueryView query={homeQuery} skeleton={['summary', 'tiles', 'rows']}>
        {(home) => (
          <ScreenScroll>
            <RecentExams exams={home.recentExams} />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
