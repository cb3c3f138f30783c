import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getStudyItemName } from '@netrota/core/domain/priorities';
import { MAX_TASK_QUESTION_COUNT, TASK_KINDS, type TaskKind } from '@netrota/core/domain/program';
import { Field } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/FormTextField';
import { PickerBox } from '../../../components/forms/PickerBox';
import { Stepper } from '../../../components/forms/Stepper';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useLocale } from '../../../hooks/useFormatter';
import { DaysField } from './DaysField';
import { DEFAULT_TARGET_QUESTIONS, type TaskForm } from './useTaskForm';

interface TaskFieldsProps {
  form: TaskForm;
  weekStart: string;
  onItemPress: () => void;
}

export function TaskFields({ form, weekStart, onItemPress }: TaskFieldsProps): ReactNode {
  const { t } = useTranslation('program');
  const locale = useLocale();
  const [item, kind, targetQuestions = 0, days] = useWatch({
    control: form.control,
    name: ['item', 'kind', 'targetQuestions', 'days'],
  });

  function selectKind(newKind: TaskKind): void {
    form.setValue('kind', newKind);
    if (newKind !== kind) form.setValue('targetQuestions', DEFAULT_TARGET_QUESTIONS[newKind]);
  }

  return (
    <>
      <Field label={t('editor.item')}>
        <PickerBox
          label={t('editor.item')}
          text={getStudyItemName(item, locale)}
          icon={ChevronDown}
          onPress={onItemPress}
        />
      </Field>
      <SegmentedControl
        options={TASK_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={selectKind}
      />
      <Stepper
        label={t('editor.targetQuestions')}
        value={targetQuestions}
        min={0}
        max={MAX_TASK_QUESTION_COUNT}
        step={5}
        onChange={(value) => form.setValue('targetQuestions', value)}
      />
      <FormTextField
        form={form}
        name="note"
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
      />
      <DaysField
        weekStart={weekStart}
        hint={t('editor.daysHint')}
        days={days}
        onChange={(value) => form.setValue('days', value)}
      />
    </>
  );
}
