import type { LessonSummary } from '@netrota/core/api/schoolLessons';
import { addDaysToDate } from '@netrota/core/domain/dates';
import { getLessonPhase, LESSON_HOURS } from '@netrota/core/domain/schedule';
import { compareTurkishText } from '@netrota/core/domain/text';
import type { ReactNode } from 'react';
import { useCurrentTime, useToday } from '../../hooks/useTurkeyClock';
import type { ColorName } from '../../theme/colors';
import { EmptyGridTile } from '../schedule/GridTile';
import { WeekGrid } from '../schedule/WeekGrid';
import { LessonTile } from './LessonTile';

const CLASS_COLORS: ColorName[] = ['blue', 'teal', 'violet', 'amber', 'pink', 'cyan'];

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
