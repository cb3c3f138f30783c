import type { ReactNode } from 'react';
import type { StudentProfile } from '@netrota/core/api/auth';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { QueryView } from '../../components/states/QueryView';
import { SelectedStudent } from '../../components/states/SelectedStudent';
import { useStudentHome } from '../../hooks/queries/useHome';
import { useUser } from '../../hooks/useUser';
import { joinDetails } from '../../utils/joinDetails';
import { RecentNotifications } from '../notifications/RecentNotifications';
import { WeekCompletionTile } from '../program/WeekCompletionTile';
import { LatestReportCard } from '../reportCards/LatestReportCard';
import { LatestResultCards } from '../results/LatestResultCards';
import { AbsenceTile } from '../school/AbsenceTile';
import { HomeHeader } from './HomeHeader';

function ChildOverview({ child }: { child: StudentProfile }): ReactNode {
  const homeQuery = useStudentHome(child.id);
  const header = (
    <HomeHeader
      notifications={homeQuery.data?.notifications}
      title={child.fullName}
      subtitle={joinDetails(child.className, child.examTrack)}
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={homeQuery} skeleton={['summary', 'rows']}>
        {(home) => (
          <ScreenScroll>
            <LatestResultCards studentId={child.id} results={home.latestResults} />
            <Row gap="md" align="stretch">
              <AbsenceTile summary={home.school} />
              <WeekCompletionTile summary={home.program} />
            </Row>
            <LatestReportCard studentId={child.id} summary={home.reportCards} />
            <RecentNotifications summary={home.notifications} />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}

export function ParentHomeScreen(): ReactNode {
  const user = useUser();
  return (
    <SelectedStudent emptyHeader={<HomeHeader title={user.fullName} subtitle={user.institutionName} />}>
      {(child) => <ChildOverview child={child} />}
    </SelectedStudent>
  );
}
