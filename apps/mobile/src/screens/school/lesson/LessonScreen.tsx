import type { LessonDetail } from '@netrota/core/api/schoolLessons';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useLesson } from '../../../hooks/queries/useLessons';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useTurkeyClock';
import type { ScreenProps } from '../../../navigation/routes';
import { joinDetails } from '../../../utils/joinDetails';
import { useLessonFormatter } from '../../schedule/useLessonFormatter';
import { AttendanceFooter } from './AttendanceFooter';
import { LessonHomework } from './LessonHomework';
import { createMarkDraft } from './markDraft';
import { Roster } from './Roster';
import { TopicForm } from './TopicForm';
import { useTopicEditor } from './useTopicEditor';

const SEGMENTS = ['attendance', 'topic', 'homework'] as const;
type Segment = (typeof SEGMENTS)[number];

interface LessonEditorProps {
  lesson: LessonDetail;
  segment: Segment;
  onSegmentChange: (segment: Segment) => void;
}

/** Holds the unsaved input, so that it survives a change of segment and a failed save. */
function LessonEditor({ lesson, segment, onSegmentChange }: LessonEditorProps): ReactNode {
  const [draft] = useState(createMarkDraft);
  const topicEditor = useTopicEditor(lesson, () => onSegmentChange('topic'));
  return (
    <>
      {segment === 'attendance' && <Roster lesson={lesson} draft={draft} />}
      {segment === 'topic' && <TopicForm subjectId={lesson.subjectId} editor={topicEditor} />}
      {segment === 'homework' && <LessonHomework lesson={lesson} />}
      <AttendanceFooter
        lesson={lesson}
        draft={draft}
        topicEditor={topicEditor}
        isHidden={segment !== 'attendance'}
      />
    </>
  );
}

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactNode {
  const { t } = useTranslation('school');
  const { formatDate } = useFormatter();
  const { formatHour, formatLessonTitle, formatTimeRange } = useLessonFormatter();
  const [segment, setSegment] = useState<Segment>('attendance');
  const lessonQuery = useLesson(route.params);
  const { data } = lessonQuery;
  const today = useToday();
  const isFuture = route.params.date > today;

  const header = (
    <>
      <Column>
        <StackHeader title={data ? formatLessonTitle(data) : t('lesson.title')} />
        <AppText variant="caption" align="center">
          {joinDetails(
            formatDate(route.params.date, 'withWeekday'),
            data && formatHour(data.hour),
            data && formatTimeRange(data),
          )}
        </AppText>
      </Column>
      {!isFuture && (
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`lesson.segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      )}
    </>
  );
  const futureNotice = (
    <ScreenScroll>
      <EmptyState icon={CalendarClock} title={t('lesson.futureTitle')} message={t('lesson.futureMessage')} />
    </ScreenScroll>
  );
  return (
    <Screen header={header}>
      <QueryView query={lessonQuery} skeleton={['rows']}>
        {(lesson) =>
          isFuture ? (
            futureNotice
          ) : (
            <LessonEditor lesson={lesson} segment={segment} onSegmentChange={setSegment} />
          )
        }
      </QueryView>
    </Screen>
  );
}
