import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TopicChoice, UnknownTopic } from '@netrota/core/api/answerKeys';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SubjectTile } from '../../../components/IconTile';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { SelectSheet } from '../../../components/sheets/SelectSheet';
import type { SheetControl } from '../../../components/sheets/Sheet';
import { useSubjectTopics } from '../../../hooks/queries/useTopics';
import { useFormatter } from '../../../hooks/useFormatter';

export type TopicDecision = UnknownTopic & TopicChoice;

export function TopicChoiceRow({
  decision,
  onPress,
}: {
  decision: TopicDecision;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { formatTopic } = useFormatter();
  const topic = useSubjectTopics(decision.subjectId).find(({ topicId }) => topicId === decision.topicId);
  const isAdded = decision.topicId === null;
  const color = isAdded ? 'warning' : 'success';
  return (
    <ListRow title={decision.name} leading={<SubjectTile subjectId={decision.subjectId} />} onPress={onPress}>
      <Row gap="xs">
        <Icon icon={isAdded ? Plus : CornerDownRight} color={color} size={14} />
        <AppText variant="label" color={color}>
          {isAdded ? t('import.addedTopic') : topic && formatTopic(topic)}
        </AppText>
      </Row>
    </ListRow>
  );
}

interface TopicChoiceSheetProps extends SheetControl {
  decision: TopicDecision;
  onChange: (topicId: string | null) => void;
}

/** Lists the suggested topics, then the choice to add the name, then the subject's other topics. */
export function TopicChoiceSheet({ decision, ...sheetProps }: TopicChoiceSheetProps): ReactNode {
  const { t } = useTranslation(['answerKeys', 'imports']);
  const { formatTopic } = useFormatter();
  const { subjectId, name, topicId, suggestedTopicIds } = decision;
  const topicOptions = useSubjectTopics(subjectId).map((topic) => ({
    value: topic.topicId,
    label: formatTopic(topic),
  }));
  const suggestedOptions = suggestedTopicIds
    .flatMap((suggestedId) => topicOptions.filter(({ value }) => value === suggestedId))
    .map((option) => ({ ...option, description: t('imports:preview.suggested') }));
  const options = [
    ...suggestedOptions,
    { value: null, label: t('import.addTopic'), leading: <Icon icon={Plus} /> },
    ...topicOptions.filter(({ value }) => !suggestedTopicIds.includes(value)),
  ];
  return <SelectSheet<string | null> {...sheetProps} title={name} options={options} value={topicId} />;
}
