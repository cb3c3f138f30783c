import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getGivenName } from '@netrota/core/domain/text';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { QueryView } from '../../components/states/QueryView';
import { useStudentHome } from '../../hooks/queries/useHome';
import { useUser } from '../../hooks/useUser';
import { joinDetails } from '../../utils/joinDetails';
import { TodayTasks } from '../program/TodayTasks';
import { TopPriorityCard } from '../program/TopPriorityCard';
import { PendingQuizzesTile } from '../quizzes/PendingQuizzesTile';
import { LatestResultCards } from '../results/LatestResultCards';
import { HomeworkTile } from '../school/HomeworkTile';
import { HomeHeader } from './HomeHeader';

export function StudentHomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const user = useUser();
  const homeQuery = useStudentHome(user.id);
  const header = (
    <HomeHeader
      notifications={homeQuery.data?.notifications}
      title={t('greeting', { name: getGivenName(user.fullName) })}
      subtitle={joinDetails(user.className, user.institutionName)}
      avatarName={user.fullName}
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={homeQuery} skeleton={['summary', 'rows']}>
        {(home) => (
          <ScreenScroll>
            <LatestResultCards studentId={user.id} results={home.latestResults} />
            <Row gap="md" align="stretch">
              <HomeworkTile summary={home.school} />
              <PendingQuizzesTile summary={home.quizzes} />
            </Row>
            <TodayTasks summary={home.program} />
            <TopPriorityCard studentId={user.id} summary={home.program} />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
