import type { Slot } from '@netrota/core/api/schedule';
import { getWeekday, getWeekStart } from '@netrota/core/domain/dates';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DayRow, DayTile } from '../../components/DayTile';
import { StackHeader } from '../../components/headers/StackHeader';
import { SubjectTile } from '../../components/IconTile';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useClassSchedule } from '../../hooks/queries/useSchedule';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useTurkeyClock';
import type { ScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { useLessonFormatter } from './useLessonFormatter';

function SlotRow({ slot }: { slot: Slot }): ReactNode {
  const { formatSubject, formatTime } = useFormatter();
  const { formatHour } = useLessonFormatter();
  return (
    <ListRow
      leading={<SubjectTile subjectId={slot.subjectId} />}
      title={formatSubject(slot.subjectId)}
      subtitle={joinDetails(formatHour(slot.hour), slot.teacherName)}
      trailing={
        <Column align="flex-end">
          <AppText variant="rowTitle">{formatTime(slot.start)}</AppText>
          <AppText variant="caption">{formatTime(slot.end)}</AppText>
        </Column>
      }
    />
  );
}

export function ClassTimetableScreen({ route }: ScreenProps<'ClassTimetable'>): ReactNode {
  const { t } = useTranslation('schedule');
  const today = useToday();
  const [weekday, setWeekday] = useState(getWeekday(today));
  const scheduleQuery = useClassSchedule(route.params.classId);
  const header = (
    <>
      <StackHeader title={t('title')} subtitle={route.params.className} />
      <DayRow
        role="radiogroup"
        weekStart={getWeekStart(today)}
        renderDay={(day) => (
          <DayTile
            key={day}
            role="radio"
            day={day}
            isSelected={getWeekday(day) === weekday}
            onPress={() => setWeekday(getWeekday(day))}
          />
        )}
      />
    </>
  );
  return (
    <Screen header={header}>
      <QueryView query={scheduleQuery} skeleton={['rows']}>
        {({ slots }) => (
          <ScreenList
            items={slots.filter((slot) => slot.weekday === weekday)}
            getKey={(slot) => slot.id}
            renderItem={(slot) => <SlotRow slot={slot} />}
            empty={
              <EmptyState icon={CalendarDays} title={t('emptyDay.title')} message={t('emptyDay.message')} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
