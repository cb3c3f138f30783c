import type { ClassSchedule } from '@netrota/core/api/schedule';
import { LESSON_HOURS, suggestHourTimes } from '@netrota/core/domain/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/ChipGroup';
import { StackHeader } from '../../components/headers/StackHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { QueryView } from '../../components/states/QueryView';
import { useClasses } from '../../hooks/queries/useClasses';
import { useClassSchedule } from '../../hooks/queries/useSchedule';
import type { ScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { WeekGrid } from './WeekGrid';
import { SlotTile } from './SlotTile';

export function ScheduleEditorScreen({ route, navigation }: ScreenProps<'ScheduleEditor'>): ReactNode {
  const { t } = useTranslation('schedule');
  const { classId, className } = route.params;
  const scheduleQuery = useClassSchedule(classId);
  const classes = useClasses().data?.items ?? [];
  const slotCount = scheduleQuery.data?.slots.length ?? 0;
  const subtitle = joinDetails(className, slotCount > 0 && t('weeklyCount', { count: slotCount }));

  function renderCell(
    { examTrack, slots, hourTimes }: ClassSchedule,
    weekday: number,
    hour: number,
  ): ReactNode {
    const slot = slots.find((candidate) => candidate.weekday === weekday && candidate.hour === hour);
    const times = slot ?? suggestHourTimes(hourTimes, hour);
    const openForm = (): void =>
      navigation.navigate('SlotForm', { classId, className, examTrack, weekday, hour, times, slot });
    return <SlotTile weekday={weekday} hour={hour} slot={slot} onPress={openForm} />;
  }

  const header = (
    <>
      <StackHeader title={t('title')} subtitle={subtitle} />
      {classes.length > 1 && (
        <ChipGroup
          options={classes.map(({ id, name }) => ({ value: id, label: name }))}
          value={classId}
          onChange={(id) =>
            navigation.setParams({ classId: id, className: classes.find((item) => item.id === id)?.name })
          }
        />
      )}
    </>
  );
  return (
    <Screen header={header}>
      <QueryView query={scheduleQuery} skeleton={['tiles', 'tiles', 'tiles', 'tiles']}>
        {(schedule) => (
          <ScreenScroll>
            {slotCount === 0 && <Notice text={t('editorHint')} />}
            <WeekGrid
              hours={LESSON_HOURS}
              items={schedule.slots}
              renderCell={(weekday, hour) => renderCell(schedule, weekday, hour)}
            />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
