import type { CoveredTopic } from '@netrota/core/api/schoolTopics';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { CardList } from '../../../components/Card';
import { SubjectTile } from '../../../components/IconTile';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ScreenList } from '../../../components/screen/ScreenList';
import { SectionHeader } from '../../../components/SectionHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useCoveredTopics } from '../../../hooks/queries/useLessons';
import { useFormatter } from '../../../hooks/useFormatter';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';
import { joinDetails } from '../../../utils/joinDetails';
import { useLessonFormatter } from '../../schedule/useLessonFormatter';

function DayTopics({ date, lessons }: { date: string; lessons: CoveredTopic[] }): ReactNode {
  const { formatDate, formatSubject, formatTopic } = useFormatter();
  const { formatRelativeDate } = useInstantFormatter();
  const { formatHour } = useLessonFormatter();
  return (
    <Column gap="md">
      <SectionHeader title={formatRelativeDate(date)} detail={formatDate(date, 'weekday')} />
      <CardList>
        {lessons.map(({ lessonId, subjectId, hour, text, topics }) => (
          <ListRow
            key={lessonId}
            leading={<SubjectTile subjectId={subjectId} />}
            title={topics.length > 0 ? topics.map(formatTopic).join(', ') : text}
            subtitle={joinDetails(formatSubject(subjectId), formatHour(hour))}
          >
            {topics.length > 0 && text !== '' && <AppText>{text}</AppText>}
          </ListRow>
        ))}
      </CardList>
    </Column>
  );
}

export function CoveredTopicList({ studentId }: { studentId: string }): ReactNode {
  const { t } = useTranslation('school');
  const topicsQuery = useCoveredTopics(studentId);
  return (
    <QueryView query={topicsQuery} skeleton={['rows']}>
      {(lessons) => (
        <ScreenList
          layout="cards"
          items={[...new Set(lessons.map((lesson) => lesson.date))]}
          getKey={(date) => date}
          renderItem={(date) => (
            <DayTopics date={date} lessons={lessons.filter((lesson) => lesson.date === date)} />
          )}
          empty={
            <EmptyState icon={BookOpen} title={t('topic.emptyTitle')} message={t('topic.emptyMessage')} />
          }
        />
      )}
    </QueryView>
  );
}
