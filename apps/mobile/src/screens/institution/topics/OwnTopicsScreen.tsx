import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Topic } from '@netrota/core/api/topics';
import { sortBySubject } from '@netrota/core/domain/curriculum';
import { StackHeader } from '../../../components/headers/StackHeader';
import { IconButton } from '../../../components/IconButton';
import { SubjectTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/screen/Screen';
import { ScreenList } from '../../../components/screen/ScreenList';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useOwnTopics } from '../../../hooks/queries/useTopics';
import type { ScreenProps } from '../../../navigation/routes';
import { useSubjectLabelFormatter } from './useSubjectLabelFormatter';

export function OwnTopicsScreen({ navigation }: ScreenProps<'OwnTopics'>): ReactNode {
  const { t } = useTranslation('institution');
  const formatSubjectLabel = useSubjectLabelFormatter();
  const topicsQuery = useOwnTopics();
  const openNewTopic = (): void => navigation.navigate('TopicForm', {});

  function renderTopic(topic: Topic): ReactNode {
    return (
      <ListRow
        title={topic.topicName}
        subtitle={formatSubjectLabel(topic.subjectId)}
        leading={<SubjectTile subjectId={topic.subjectId} />}
        onPress={() => navigation.navigate('TopicForm', { topic })}
      />
    );
  }

  const addButton = (
    <IconButton variant="primary" icon={Plus} accessibilityLabel={t('topics.add')} onPress={openNewTopic} />
  );
  const empty = (
    <EmptyState
      icon={BookOpen}
      title={t('topics.emptyTitle')}
      message={t('topics.emptyMessage')}
      action={{ label: t('topics.add'), icon: Plus, onPress: openNewTopic }}
    />
  );
  return (
    <Screen header={<StackHeader title={t('links.OwnTopics.title')} action={addButton} />}>
      <QueryView query={topicsQuery} skeleton={['rows']}>
        {({ items }) => (
          <ScreenList
            items={sortBySubject(items)}
            getKey={(topic) => topic.topicId}
            renderItem={renderTopic}
            empty={empty}
          />
        )}
      </QueryView>
    </Screen>
  );
}
