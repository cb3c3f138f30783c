import type { Slot } from '@netrota/core/api/schedule';
import { getWeekday } from '@netrota/core/domain/dates';
import { WEEKDAYS } from '@netrota/core/domain/schedule';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { StackHeader } from '../../components/headers/StackHeader';
import { SubjectTile } from '../../components/IconTile';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { SegmentedControl } from '../../components/SegmentedControl';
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
  const { formatWeekday } = useLessonFormatter();
  const today = useToday();
  const [weekday, setWeekday] = useState(getWeekday(today));
  const scheduleQuery = useClassSchedule(route.params.classId);
  const header = (
    <>
      <StackHeader title={t('title')} subtitle={route.params.className} />
      <SegmentedControl
        options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, 'shortWeekday') }))}
        value={weekday}
        onChange={setWeekday}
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
