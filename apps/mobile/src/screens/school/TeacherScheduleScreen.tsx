import type { LessonSummary } from '@netrota/core/api/schoolLessons';
import { getWeekStart } from '@netrota/core/domain/dates';
import { WEEKDAY_COUNT } from '@netrota/core/domain/schedule';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../components/headers/TabHeader';
import { WeekSwitcher } from '../../components/headers/WeekSwitcher';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useLessons } from '../../hooks/queries/useLessons';
import { useToday } from '../../hooks/useTurkeyClock';
import { getAttendanceState, STATE_APPEARANCES } from './attendanceAppearance';
import { LessonGrid } from './LessonGrid';
import { StateLegend } from './StateLegend';
import { useOpenLesson } from './useOpenLesson';

/** Counts the week's lessons in `state`, and opens the first of them. */
function StateNotice({
  lessons,
  state,
}: {
  lessons: LessonSummary[];
  state: 'rejected' | 'missing';
}): ReactNode {
  const { t } = useTranslation('school');
  const openLesson = useOpenLesson();
  const matchingLessons = lessons.filter((lesson) => getAttendanceState(lesson) === state);
  const [firstLesson] = matchingLessons;
  if (!firstLesson) return null;
  return (
    <Notice
      tone={STATE_APPEARANCES[state].tone}
      text={t(`week.${state}Count`, { count: matchingLessons.length })}
      onPress={() => openLesson(firstLesson)}
    />
  );
}

export function TeacherScheduleScreen(): ReactNode {
  const { t } = useTranslation(['school', 'common']);
  const currentWeekStart = getWeekStart(useToday());
  const [selectedWeekStart, setSelectedWeekStart] = useState<string>();
  const weekStart = selectedWeekStart ?? currentWeekStart;
  const lessonsQuery = useLessons(weekStart, WEEKDAY_COUNT);

  // Without a selection, the tab moves on to the new week on Monday.
  function selectWeek(newWeekStart: string): void {
    setSelectedWeekStart(newWeekStart === currentWeekStart ? undefined : newWeekStart);
  }

  const weekSwitcher = <WeekSwitcher weekStart={weekStart} onChange={selectWeek} />;
  return (
    <Screen header={<TabHeader title={t('common:tabs.schedule')} action={weekSwitcher} />}>
      <QueryView query={lessonsQuery} skeleton={['tiles', 'tiles', 'tiles', 'tiles']}>
        {({ items: lessons }) => (
          <ScreenScroll>
            {lessons.length === 0 ? (
              <EmptyState icon={CalendarDays} title={t('week.emptyTitle')} message={t('week.emptyMessage')} />
            ) : (
              <>
                <LessonGrid weekStart={weekStart} lessons={lessons} />
                <StateLegend />
              </>
            )}
            <StateNotice lessons={lessons} state="rejected" />
            <StateNotice lessons={lessons} state="missing" />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
