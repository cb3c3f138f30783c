import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getGivenName } from '@netrota/core/domain/text';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { QueryView } from '../../components/states/QueryView';
import { useStudentHome } from '../../hooks/queries/useHome';
import { useUser } from '../../hooks/useUser';
import { joinDetails } from '../../utils/joinDetails';
import { LatestResultCards } from '../results/LatestResultCards';
import { HomeHeader } from './HomeHeader';

export function StudentHomeScreen(): ReactNode {
  const { t } = useTranslation('home');
  const user = useUser();
  const homeQuery = useStudentHome(user.id);
  const header = (
    <HomeHeader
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
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
