import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getWeekStart } from '@netrota/core/domain/dates';
import { TabHeader } from '../../components/headers/TabHeader';
import { WeekSwitcher } from '../../components/headers/WeekSwitcher';
import { Screen } from '../../components/screen/Screen';
import { SelectedStudent } from '../../components/states/SelectedStudent';
import { useToday } from '../../hooks/useTurkeyClock';
import type { TabParamList } from '../../navigation/routes';
import { ProgramWeek } from './week/ProgramWeek';

/** The Program tab of a student or parent. */
export function ProgramTabScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<TabParamList, 'Program'>>();
  const currentWeekStart = getWeekStart(useToday());
  const weekStart = params?.weekStart ?? currentWeekStart;

  // Without the parameter, the tab moves on to the new week on Monday.
  function selectWeek(newWeekStart: string): void {
    navigation.navigate('Program', {
      weekStart: newWeekStart === currentWeekStart ? undefined : newWeekStart,
    });
  }

  const weekSwitcher = <WeekSwitcher weekStart={weekStart} onChange={selectWeek} />;
  return (
    <SelectedStudent emptyHeader={<TabHeader title={t('tabs.program')} />}>
      {(student) => (
        <Screen header={<TabHeader title={t('tabs.program')} action={weekSwitcher} />}>
          <ProgramWeek studentId={student.id} weekStart={weekStart} />
        </Screen>
      )}
    </SelectedStudent>
  );
}
