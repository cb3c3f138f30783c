import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TopicProgress } from '@netrota/core/api/results';
import { calculateSuccessPercent, sortBySuccessRate } from '@netrota/core/domain/successRate';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { RateRow } from '../../../components/results/RateRow';
import { useSubjectTopics } from '../../../hooks/queries/useTopics';
import { useFormatter } from '../../../hooks/useFormatter';

interface TopicTableProps {
  studentId: string;
  subjectId: string;
  topics: TopicProgress[];
}

export function TopicTable({ studentId, subjectId, topics }: TopicTableProps): ReactNode {
  const { t } = useTranslation('results');
  const { formatNet, formatTopic } = useFormatter();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const topicsWithoutData = useSubjectTopics(subjectId).filter(
    ({ topicId }) => !topics.some((topic) => topic.topicId === topicId),
  );
  return (
    <>
      {topics.length === 0 ? (
        <Notice text={t('progress.noTopics')} />
      ) : (
        <CardList>
          {sortBySuccessRate(topics).map((topic) => (
            <RateRow
              key={topic.topicId}
              title={formatTopic(topic)}
              detail={t('progress.averageValue', { net: formatNet(topic.averageNet) })}
              percent={calculateSuccessPercent(topic)}
              onPress={() => navigation.navigate('TopicHistory', { studentId, topic })}
            />
          ))}
        </CardList>
      )}
      {topicsWithoutData.length > 0 && (
        <Button
          variant="text"
          isCompact
          icon={isExpanded ? ChevronUp : ChevronDown}
          label={t('progress.topicsWithoutData', { count: topicsWithoutData.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && topicsWithoutData.length > 0 && (
        <CardList>
          {topicsWithoutData.map((topic) => (
            <ListRow
              key={topic.topicId}
              title={formatTopic(topic)}
              trailing={<Badge tone="neutral" label={t('noData')} />}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
