import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getWeekStart } from '@netrota/core/domain/dates';
import { StackHeader } from '../../components/headers/StackHeader';
import { WeekSwitcher } from '../../components/headers/WeekSwitcher';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { useToday } from '../../hooks/useTurkeyClock';
import type { ScreenProps } from '../../navigation/routes';
import { EditProgramFooter } from './EditProgramFooter';
import { ProgramWeek } from './week/ProgramWeek';

/** A student's program, opened by a teacher or an admin. */
export function StudentProgramScreen({ route, navigation }: ScreenProps<'StudentProgram'>): ReactNode {
  const { t } = useTranslation('program');
  const { studentId, studentName } = route.params;
  const today = useToday();
  const [weekStart, setWeekStart] = useState(route.params.weekStart ?? getWeekStart(today));
  const header = (
    <>
      <StackHeader
        title={studentName}
        action={
          <IconButton
            icon={Target}
            accessibilityLabel={t('priorities.title')}
            onPress={() => navigation.navigate('Priorities', { studentId })}
          />
        }
      />
      <Row justify="center">
        <WeekSwitcher weekStart={weekStart} onChange={setWeekStart} />
      </Row>
    </>
  );
  return (
    <Screen header={header}>
      <ProgramWeek studentId={studentId} weekStart={weekStart} />
      <EditProgramFooter studentId={studentId} studentName={studentName} weekStart={weekStart} />
    </Screen>
  );
}
