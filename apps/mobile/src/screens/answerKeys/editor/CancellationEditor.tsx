import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CANCELLATIONS, type KeyQuestion } from '@netrota/core/domain/answerKey';
import { Badge } from '../../../components/Badge';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SelectSheet } from '../../../components/sheets/SelectSheet';
import { useItemSheet } from '../../imports/wizard/useItemSheet';
import { NumberTile } from '../NumberTile';
import { changeQuestion, type SectionEditorProps } from './sectionEdits';

export function CancellationEditor({ section, onChange }: SectionEditorProps): ReactNode {
  const { t } = useTranslation('answerKeys');
  const { control, item: openQuestion, openItem } = useItemSheet<KeyQuestion>();
  const options = [null, ...CANCELLATIONS].map((value) => ({
    value,
    label: t(`cancellations.${value ?? 'none'}`),
    description: t(`editor.cancellationHints.${value ?? 'none'}`),
  }));
  return (
    <>
      <CardList>
        {section.questions.map((question) => (
          <ListRow
            key={question.number}
            title={t(`cancellations.${question.cancellation ?? 'none'}`)}
            leading={<NumberTile number={question.number} />}
            trailing={question.cancellation && <Badge tone="warning" label={t('cancelled')} />}
            onPress={() => openItem(question)}
          />
        ))}
      </CardList>
      {openQuestion && (
        <SelectSheet
          {...control}
          title={t('question', { number: openQuestion.number })}
          options={options}
          value={openQuestion.cancellation}
          onChange={(cancellation) =>
            onChange(changeQuestion(section, openQuestion.number, { cancellation }))
          }
        />
      )}
    </>
  );
}
