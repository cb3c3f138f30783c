import type { LessonSummary } from '@netrota/core/api/schoolLessons';
import { addDaysToDate } from '@netrota/core/domain/dates';
import { getLessonPhase, LESSON_HOURS } from '@netrota/core/domain/schedule';
import { compareTurkishText } from '@netrota/core/domain/text';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { useCurrentTime, useToday } from '../../hooks/useTurkeyClock';
import type { ColorName } from '../../theme/colors';
import { joinDetails } from '../../utils/joinDetails';
import { EmptyGridTile, GridTile, GridTileText } from '../schedule/GridTile';
import { useLessonFormatter } from '../schedule/useLessonFormatter';
import { WeekGrid } from '../schedule/WeekGrid';
import { getAttendanceState, STATE_APPEARANCES, STATE_ICON_SIZE } from './attendanceAppearance';
import { useOpenLesson } from './useOpenLesson';

const CLASS_COLORS: ColorName[] = ['blue', 'teal', 'violet', 'amber', 'pink', 'cyan'];

interface LessonTileProps {
  lesson: LessonSummary;
  color?: ColorName;
  isCurrent: boolean;
}

function LessonTile({ lesson, color, isCurrent }: LessonTileProps): ReactNode {
  const { t } = useTranslation('school');
  const { abbreviateSubject, formatLessonDate, formatLessonTitle } = useLessonFormatter();
  const openLesson = useOpenLesson();
  const state = getAttendanceState(lesson);
  const appearance = state && STATE_APPEARANCES[state];
  const icon = isCurrent && !lesson.batch ? Clock : appearance?.icon;
  return (
    <GridTile
      accessibilityLabel={joinDetails(
        formatLessonDate(lesson),
        formatLessonTitle(lesson),
        state && t(`states.${state}`),
      )}
      color={isCurrent ? 'primary' : color}
      onPress={() => openLesson(lesson)}
    >
      <GridTileText
        title={lesson.className}
        subtitle={abbreviateSubject(lesson.subjectId)}
        color={isCurrent ? 'onPrimary' : 'onSurface'}
      />
      <View style={styles.stateIcon}>
        {icon && (
          <Icon icon={icon} color={isCurrent ? 'onPrimaryAccent' : appearance?.tone} size={STATE_ICON_SIZE} />
        )}
      </View>
    </GridTile>
  );
}

/** A teacher's week, from the first hour that has a lesson to the last. */
export function LessonGrid({
  weekStart,
  lessons,
}: {
  weekStart: string;
  lessons: LessonSummary[];
}): ReactNode {
  const today = useToday();
  const currentTime = useCurrentTime();
  const usedHours = lessons.map((lesson) => lesson.hour);
  const hours = LESSON_HOURS.filter(
    (hour) => hour >= Math.min(...usedHours) && hour <= Math.max(...usedHours),
  );
  const classNames = [...new Set(lessons.map((lesson) => lesson.className))].sort(compareTurkishText);

  function renderCell(weekday: number, hour: number): ReactNode {
    const date = addDaysToDate(weekStart, weekday - 1);
    const cellLessons = lessons.filter((lesson) => lesson.date === date && lesson.hour === hour);
    if (cellLessons.length === 0) return <EmptyGridTile />;
    return cellLessons.map((lesson) => (
      <LessonTile
        key={lesson.slotId}
        lesson={lesson}
        isCurrent={getLessonPhase(lesson, today, currentTime) === 'current'}
        color={CLASS_COLORS[classNames.indexOf(lesson.className) % CLASS_COLORS.length]}
      />
    ));
  }

  return <WeekGrid hours={hours} items={lessons} weekStart={weekStart} renderCell={renderCell} />;
}

const styles = StyleSheet.create({
  stateIcon: { height: STATE_ICON_SIZE },
});
