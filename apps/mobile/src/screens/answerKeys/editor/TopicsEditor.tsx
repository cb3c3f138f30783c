import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyQuestion } from '@netrota/core/domain/answerKey';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { OptionList } from '../../../components/sheets/OptionList';
import { Sheet } from '../../../components/sheets/Sheet';
import { useSubjectTopics } from '../../../hooks/queries/useTopics';
import { useFormatter } from '../../../hooks/useFormatter';
import { useItemSheet } from '../../imports/wizard/useItemSheet';
import { NumberTile } from '../NumberTile';
import { changeQuestion, type SectionEditorProps } from './sectionEdits';

export function TopicsEditor({ section, onChange }: SectionEditorProps): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { formatTopic } = useFormatter();
  const { control, item: openQuestion, openItem } = useItemSheet<KeyQuestion>();
  const options = useSubjectTopics(section.subjectId).map((topic) => ({
    value: topic.topicId,
    label: formatTopic(topic),
  }));

  /** The sheet moves on to the next question without a topic, so a new key takes one tap per question. */
  function selectTopic({ number }: KeyQuestion, topicId: string | null): void {
    onChange(changeQuestion(section, number, { topicId }));
    const nextQuestion = section.questions.find((question) => question.number > number && !question.topicId);
    if (nextQuestion) openItem(nextQuestion);
    else control.onClose();
  }

  return (
    <>
      <CardList>
        {section.questions.map((question) => (
          <ListRow
            key={question.number}
            title={options.find(({ value }) => value === question.topicId)?.label ?? t('editor.selectTopic')}
            leading={<NumberTile number={question.number} />}
            onPress={() => openItem(question)}
          />
        ))}
      </CardList>
      {openQuestion && (
        <Sheet
          {...control}
          title={t('question', { number: openQuestion.number })}
          hasOwnScroll
          footer={
            <Button
              variant="text"
              label={t('editor.noTopic')}
              onPress={() => selectTopic(openQuestion, null)}
            />
          }
        >
          <OptionList
            role="radio"
            options={options}
            selectedValues={[openQuestion.topicId]}
            onPress={(topicId) => selectTopic(openQuestion, topicId)}
          />
        </Sheet>
      )}
    </>
  );
}
