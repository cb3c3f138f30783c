import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TopicHistoryEntry } from '@netrota/core/api/results';
import { selectWeakTopicLessons } from '@netrota/core/domain/missedLessons';
import { sumAnswerCounts } from '@netrota/core/domain/net';
import { calculateSuccessPercent } from '@netrota/core/domain/successRate';
import { DateTile } from '../../components/DateTile';
import { StackHeader } from '../../components/headers/StackHeader';
import { ListRow } from '../../components/ListRow';
import { MissedLessonsNotice } from '../../components/results/MissedLessonsNotice';
import { RateBadge } from '../../components/results/RateBadge';
import { Screen } from '../../components/screen/Screen';
import { ScreenList } from '../../components/screen/ScreenList';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useMissedLessons } from '../../hooks/queries/useAnalytics';
import { useTopicHistory } from '../../hooks/queries/useResults';
import { useFormatter } from '../../hooks/useFormatter';
import type { ScreenProps } from '../../navigation/routes';
import { joinDetails } from '../../utils/joinDetails';
import { HistoryChartCard } from './HistoryChartCard';

export function TopicHistoryScreen({ route, navigation }: ScreenProps<'TopicHistory'>): ReactNode {
  const { t } = useTranslation('results');
  const { formatNet, formatSubject, formatTopic } = useFormatter();
  const { studentId, topic } = route.params;
  const historyQuery = useTopicHistory(studentId, topic.topicId);
  const missedLessons = useMissedLessons(studentId);

  const renderEntry = (entry: TopicHistoryEntry): ReactNode => (
    <ListRow
      title={entry.title}
      subtitle={joinDetails(t('shortCounts', { ...entry }), `${formatNet(entry.net)} ${t('net')}`)}
      leading={<DateTile date={entry.date} />}
      trailing={<RateBadge percent={calculateSuccessPercent(entry)} />}
      onPress={() => navigation.push('ExamDetail', { studentId, examId: entry.examId })}
    />
  );

  return (
    <Screen header={<StackHeader title={formatTopic(topic)} subtitle={formatSubject(topic.subjectId)} />}>
      <QueryView query={historyQuery} skeleton={['chart', 'rows']}>
        {({ items }) => (
          <ScreenList
            items={items}
            getKey={(entry) => entry.examId}
            renderItem={renderEntry}
            header={
              items.length > 0 && (
                <>
                  <HistoryChartCard entries={items} subjectId={topic.subjectId} />
                  <MissedLessonsNotice
                    lessons={selectWeakTopicLessons({ ...topic, ...sumAnswerCounts(items) }, missedLessons)}
                  />
                  <SectionHeader title={t('history.byExam')} />
                </>
              )
            }
            empty={<EmptyState icon={ChartLine} title={t('noData')} message={t('history.emptyMessage')} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
