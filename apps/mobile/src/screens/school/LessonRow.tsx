import type { LessonSummary } from '@netrota/core/api/schoolLessons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { SubjectTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useToday } from '../../hooks/useTurkeyClock';
import { useUser } from '../../hooks/useUser';
import { joinDetails } from '../../utils/joinDetails';
import { useLessonFormatter } from '../schedule/useLessonFormatter';
import { getAttendanceState, STATE_APPEARANCES } from './attendanceAppearance';
import { useOpenLesson } from './useOpenLesson';

interface LessonRowProps {
  lesson: LessonSummary;
  /** Shows the attendance state, for a list whose heading does not give it. */
  hasBadge?: boolean;
}

export function LessonRow({ lesson, hasBadge }: LessonRowProps): ReactNode {
  const { t } = useTranslation('school');
  const { formatHour, formatLessonDate, formatLessonTitle, formatTimeRange } = useLessonFormatter();
  const user = useUser();
  const today = useToday();
  const isCompact = useIsCompactLayout();
  const openLesson = useOpenLesson();
  const state = getAttendanceState(lesson);
  const isToday = lesson.date === today;
  const time = isToday
    ? joinDetails(formatHour(lesson.hour), formatTimeRange(lesson))
    : formatLessonDate(lesson);
  return (
    <ListRow
      leading={!isCompact && <SubjectTile subjectId={lesson.subjectId} />}
      title={formatLessonTitle(lesson)}
      subtitle={joinDetails(time, lesson.teacherId !== user.id && lesson.teacherName)}
      trailing={
        hasBadge && state && <Badge tone={STATE_APPEARANCES[state].tone} label={t(`states.${state}`)} />
      }
      onPress={() => openLesson(lesson)}
    >
      {state === 'rejected' && !hasBadge && (
        <AppText variant="caption" color="error">
          {lesson.batch?.rejectionReason}
        </AppText>
      )}
    </ListRow>
  );
}
