import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { MultiSelectSheet } from '../../../components/sheets/SelectSheet';
import { useSubjectTopics } from '../../../hooks/queries/useTopics';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useFormatter } from '../../../hooks/useFormatter';
import { CountInputs } from './CountInputs';
import { EMPTY_COUNTS, type TopicDraft } from './resultDraft';

interface TopicRowsEditorProps {
  subjectId: string;
  topics: TopicDraft[];
  onChange: (topics: TopicDraft[]) => void;
}

export function TopicRowsEditor({ subjectId, topics, onChange }: TopicRowsEditorProps): ReactNode {
  const { t } = useTranslation('exams');
  const { formatTopic } = useFormatter();
  const subjectTopics = useSubjectTopics(subjectId);
  const sheet = useDisclosure();
  const topicIds = topics.map((topic) => topic.topicId);

  function selectTopics(selectedIds: string[]): void {
    const addedTopics = subjectTopics.filter(
      ({ topicId }) => selectedIds.includes(topicId) && !topicIds.includes(topicId),
    );
    onChange([
      ...topics.filter(({ topicId }) => selectedIds.includes(topicId)),
      ...addedTopics.map((topic) => ({ ...topic, ...EMPTY_COUNTS })),
    ]);
  }

  return (
    <Column gap="md">
      <Divider />
      {topics.map((topic) => (
        <Column key={topic.topicId} gap="xs">
          <AppText variant="label">{formatTopic(topic)}</AppText>
          <CountInputs
            name={formatTopic(topic)}
            counts={topic}
            onChange={(counts) =>
              onChange(topics.map((row) => (row === topic ? { ...topic, ...counts } : row)))
            }
          />
        </Column>
      ))}
      <Button
        variant="secondary"
        isCompact
        icon={ListChecks}
        label={t('entry.selectTopics')}
        onPress={sheet.onOpen}
      />
      <MultiSelectSheet
        {...sheet}
        title={t('entry.selectTopics')}
        options={subjectTopics.map((topic) => ({ value: topic.topicId, label: formatTopic(topic) }))}
        values={topicIds}
        onChange={selectTopics}
      />
    </Column>
  );
}
