import type { SchoolTeacherSummary } from '@netrota/core/api/school';
import type { LessonSummary } from '@netrota/core/api/schoolLessons';
import { getLessonPhase, type LessonPhase } from '@netrota/core/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useCurrentTime, useToday } from '../../hooks/useTurkeyClock';
import { LessonRow } from './LessonRow';
import { NextLessonCard } from './NextLessonCard';
import { TeacherShortcuts } from './TeacherShortcuts';

function LessonSection({ title, lessons }: { title: string; lessons: LessonSummary[] }): ReactNode {
  if (lessons.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <CardList>
        {lessons.map((lesson) => (
          <LessonRow key={`${lesson.slotId}/${lesson.date}`} lesson={lesson} />
        ))}
      </CardList>
    </>
  );
}

/** The school part of Teacher Home. */
export function TodayLessons({ summary }: { summary: SchoolTeacherSummary }): ReactNode {
  const { t } = useTranslation('school');
  const navigation = useNavigation();
  const today = useToday();
  const currentTime = useCurrentTime();
  const getPhase = (lesson: LessonSummary): LessonPhase => getLessonPhase(lesson, today, currentTime);
  const nextLesson = summary.upcomingLessons.find((lesson) => getPhase(lesson) !== 'ended');
  const todayLessons = summary.upcomingLessons.filter((lesson) => lesson.date === today);
  return (
    <>
      {nextLesson ? (
        <NextLessonCard lesson={nextLesson} isCurrent={getPhase(nextLesson) === 'current'} />
      ) : (
        <CardList>
          <ListRow
            leading={<IconTile icon={CalendarDays} color="highlight" />}
            title={t('teacherHome.emptyTitle')}
            subtitle={t('week.emptyMessage')}
          />
        </CardList>
      )}
      {summary.upcomingLessons.length > 0 && (
        <>
          <SectionHeader
            title={t('teacherHome.today')}
            action={{ label: t('teacherHome.week'), onPress: () => navigation.navigate('Schedule') }}
          />
          <CardList>
            {todayLessons.map((lesson) => (
              <LessonRow key={lesson.slotId} lesson={lesson} hasBadge />
            ))}
            {todayLessons.length === 0 && (
              <ListRow
                leading={<IconTile icon={CalendarDays} color="teal" />}
                title={t('teacherHome.freeDay')}
              />
            )}
          </CardList>
        </>
      )}
      <LessonSection title={t('teacherHome.rejected')} lessons={summary.rejectedLessons} />
      <LessonSection title={t('teacherHome.missing')} lessons={summary.missingLessons} />
      <TeacherShortcuts />
    </>
  );
}
