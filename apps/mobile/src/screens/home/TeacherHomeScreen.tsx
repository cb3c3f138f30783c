import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { QueryView } from '../../components/states/QueryView';
import { useTeacherHome } from '../../hooks/queries/useHome';
import { useUser } from '../../hooks/useUser';
import { FollowUpStudents } from '../analytics/FollowUpStudents';
import { RecentExams } from '../exams/RecentExams';
import { TodayLessons } from '../school/TodayLessons';
import { HomeHeader } from './HomeHeader';

export function TeacherHomeScreen(): ReactNode {
  const navigation = useNavigation();
  const user = useUser();
  const homeQuery = useTeacherHome();
  const header = (
    <HomeHeader
      notifications={homeQuery.data?.notifications}
      title={user.fullName}
      subtitle={user.institutionName}
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={homeQuery} skeleton={['summary', 'tiles', 'rows']}>
        {(home) => (
          <ScreenScroll>
            <TodayLessons summary={home.school} />
            <FollowUpStudents summary={home.analytics} />
            <RecentExams exams={home.recentExams} onShowAll={() => navigation.navigate('PublishedExams')} />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
