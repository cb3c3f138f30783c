import type { LessonSummary } from '@netrota/core/api/schoolLessons';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { useToday } from '../../hooks/useTurkeyClock';
import { joinDetails } from '../../utils/joinDetails';
import { useLessonFormatter } from '../schedule/useLessonFormatter';
import { useOpenLesson } from './useOpenLesson';

/** Leads Teacher Home with the lesson in progress, or else the next one. */
export function NextLessonCard({
  lesson,
  isCurrent,
}: {
  lesson: LessonSummary;
  isCurrent: boolean;
}): ReactNode {
  const { t } = useTranslation('school');
  const { formatLessonDate, formatLessonTitle, formatTimeRange } = useLessonFormatter();
  const today = useToday();
  const openLesson = useOpenLesson();
  const captionColor = isCurrent ? 'highlight' : 'onInverseMuted';
  return (
    <Card variant="summary" gap="md">
      <Column gap="xs">
        <Row gap="sm">
          <Icon icon={Clock} color={captionColor} size={16} />
          <AppText variant="label" color={captionColor}>
            {t(isCurrent ? 'teacherHome.current' : 'teacherHome.next')}
          </AppText>
        </Row>
        <AppText role="heading" variant="title" color="onInverse">
          {formatLessonTitle(lesson)}
        </AppText>
        <AppText color="onInverseMuted">
          {joinDetails(formatLessonDate(lesson), formatTimeRange(lesson))}
        </AppText>
      </Column>
      {lesson.date === today && (
        <Button
          variant="accent"
          icon={ClipboardCheck}
          label={t(lesson.batch ? 'teacherHome.openLesson' : 'teacherHome.takeAttendance')}
          onPress={() => openLesson(lesson)}
        />
      )}
    </Card>
  );
}
