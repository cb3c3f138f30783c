import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TopicProgress } from '@netrota/core/api/results';
import { countQuestions } from '@netrota/core/domain/net';
import {
  calculateSuccessPercent,
  MIN_RELIABLE_QUESTION_COUNT,
  sortBySuccessRate,
} from '@netrota/core/domain/successRate';
import { AppText } from '../../../components/AppText';
import { CardList } from '../../../components/Card';
import { SubjectTile } from '../../../components/IconTile';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RateBadge } from '../../../components/results/RateBadge';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatter } from '../../../hooks/useFormatter';
import { useUser } from '../../../hooks/useUser';
import { joinDetails } from '../../../utils/joinDetails';

const MAX_CROSS_SUBJECT_TOPIC_COUNT = 5;

interface WeakestTopicsProps {
  classId: string;
  /** `null` selects the weakest topics across all subjects. */
  subjectId: string | null;
  topics: TopicProgress[];
}

function selectWeakestTopics(topics: TopicProgress[], subjectId: string | null): TopicProgress[] {
  const sortedTopics = sortBySuccessRate(
    topics.filter((topic) => countQuestions(topic) >= MIN_RELIABLE_QUESTION_COUNT),
  );
  if (subjectId === null) return sortedTopics.slice(0, MAX_CROSS_SUBJECT_TOPIC_COUNT);
  return sortedTopics.filter((topic) => topic.subjectId === subjectId);
}

export function WeakestTopics({ classId, subjectId, topics }: WeakestTopicsProps): ReactNode {
  const { t } = useTranslation(['analytics', 'results']);
  const { formatNet, formatSubject, formatTopic } = useFormatter();
  const navigation = useNavigation();
  const canCreateQuiz = useUser().role === 'teacher';
  const weakestTopics = selectWeakestTopics(topics, subjectId);
  if (weakestTopics.length === 0) return <Notice text={t('class.noTopics')} />;

  function openQuizBuilder(topic: TopicProgress): void {
    navigation.navigate('QuizBuilder', { classId, subjectId: topic.subjectId, topicId: topic.topicId });
  }

  return (
    <>
      <Column>
        <SectionHeader title={t('class.weakestTopics')} />
        {canCreateQuiz && <AppText variant="caption">{t('class.quizHint')}</AppText>}
      </Column>
      <CardList>
        {weakestTopics.map((topic) => (
          <ListRow
            key={topic.topicId}
            title={formatTopic(topic)}
            subtitle={joinDetails(
              formatSubject(topic.subjectId),
              t('results:progress.averageValue', { net: formatNet(topic.averageNet) }),
            )}
            leading={<SubjectTile subjectId={topic.subjectId} />}
            trailing={<RateBadge percent={calculateSuccessPercent(topic)} />}
            onPress={canCreateQuiz ? () => openQuizBuilder(topic) : undefined}
          />
        ))}
      </CardList>
    </>
  );
}
