import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgramTask, StudyProgram } from '@netrota/core/api/program';
import { getWeekStart } from '@netrota/core/domain/dates';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useProgram } from '../../../hooks/queries/useProgram';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useTurkeyClock';
import { useUser } from '../../../hooks/useUser';
import { DayTasks } from '../tasks/DayTasks';
import { DayStatusTile } from './DayStatusTile';
import { DayRow } from '../../../components/DayTile';
import { WeekSummaryCard } from './WeekSummaryCard';

function EmptyWeek({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation('program');
  const navigation = useNavigation();
  const { isGuidance } = useUser();
  return (
    <EmptyState
      icon={CalendarCheck}
      title={t('week.emptyTitle')}
      message={t(isGuidance ? 'week.emptyGuidanceMessage' : 'week.emptyMessage')}
      action={{
        label: t('priorities.title'),
        icon: Target,
        variant: 'secondary',
        onPress: () => navigation.navigate('Priorities', { studentId }),
      }}
    />
  );
}

function WeekTasks({ program }: { program: StudyProgram }): ReactNode {
  const { t } = useTranslation(['program', 'common']);
  const { formatDate } = useFormatter();
  const today = useToday();
  const [pressedDay, setPressedDay] = useState<string | null>(null);
  const isCurrentWeek = getWeekStart(today) === program.weekStart;
  const selectedDay = pressedDay ?? (isCurrentWeek ? today : program.weekStart);
  const dayName = selectedDay === today ? t('common:today') : formatDate(selectedDay, 'weekday');
  const listDayTasks = (day: string): ProgramTask[] => program.tasks.filter((task) => task.day === day);
  return (
    <>
      <DayRow
        role="radiogroup"
        weekStart={program.weekStart}
        renderDay={(day) => (
          <DayStatusTile
            key={day}
            day={day}
            tasks={listDayTasks(day)}
            isSelected={day === selectedDay}
            onPress={() => setPressedDay(day === today ? null : day)}
          />
        )}
      />
      <WeekSummaryCard program={program} isCurrentWeek={isCurrentWeek} />
      <DayTasks
        title={`${dayName}, ${formatDate(selectedDay, 'medium')}`}
        tasks={listDayTasks(selectedDay)}
        emptyText={t('noTasksOnDay')}
      />
    </>
  );
}

export function ProgramWeek({ studentId, weekStart }: { studentId: string; weekStart: string }): ReactNode {
  const programQuery = useProgram(studentId, weekStart);
  return (
    <QueryView query={programQuery} skeleton={['tiles', 'rows']}>
      {(program) => (
        <ScreenScroll>
          {program.tasks.length > 0 ? (
            <WeekTasks key={weekStart} program={program} />
          ) : (
            <EmptyWeek studentId={studentId} />
          )}
        </ScreenScroll>
      )}
    </QueryView>
  );
}
