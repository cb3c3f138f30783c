import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { taskFieldsSchema, type StudyProgram } from '@netrota/core/api/program';
import { studyItemSchema } from '@netrota/core/api/programPriorities';
import { getStudyItemName, type StudyItem } from '@netrota/core/domain/priorities';
import { MAX_TASK_QUESTION_COUNT, TASK_KINDS, type TaskKind } from '@netrota/core/domain/program';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/FormTextField';
import { Field } from '../../../components/forms/Field';
import { PickerBox } from '../../../components/forms/PickerBox';
import { Stepper } from '../../../components/forms/Stepper';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/sheets/Sheet';
import { useLocale } from '../../../hooks/useFormatter';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { DaysField } from './DaysField';
import type { DraftTask, TaskContent } from './draftTasks';
import { StudyItemPicker } from './StudyItemPicker';

const DEFAULT_TARGET_QUESTIONS: Record<TaskKind, number> = { study: 0, questions: 30, review: 0 };
const taskFormSchema = taskFieldsSchema.extend({ item: studyItemSchema, days: z.array(z.string()).min(1) });

interface TaskSheetProps {
  program: StudyProgram;
  day: string;
  /** Omitted for a new task. */
  task?: DraftTask;
  onSubmit: (content: TaskContent, days: string[]) => void;
  onHidden: () => void;
}

/** Opens when it is mounted. A sheet cannot contain another, so the topic picker replaces the form. */
export function TaskSheet({ program, day, task, onSubmit, onHidden }: TaskSheetProps): ReactNode {
  const { t } = useTranslation(['program', 'common']);
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(true);
  const [isPicking, setIsPicking] = useState(!task);
  const form = useSchemaForm(taskFormSchema, {
    kind: 'questions',
    targetQuestions: DEFAULT_TARGET_QUESTIONS.questions,
    ...task,
    item: task,
    days: [day],
  });
  const [item, kind, targetQuestions = 0, days] = useWatch({
    control: form.control,
    name: ['item', 'kind', 'targetQuestions', 'days'],
  });

  function selectItem(newItem: StudyItem): void {
    form.setValue('item', newItem);
    setIsPicking(false);
  }

  function selectKind(newKind: TaskKind): void {
    form.setValue('kind', newKind);
    if (newKind !== kind) form.setValue('targetQuestions', DEFAULT_TARGET_QUESTIONS[newKind]);
  }

  const submitForm = form.handleSubmit((values) => {
    // The button stays on screen during the closing animation.
    if (!isOpen) return;
    setIsOpen(false);
    onSubmit({ ...values.item, kind, targetQuestions, note: values.note }, days);
  });

  if (isPicking) {
    return (
      <Sheet
        isOpen={isOpen}
        onClose={() => (item ? setIsPicking(false) : setIsOpen(false))}
        onHidden={onHidden}
        title={t('editor.item')}
        hasOwnScroll
      >
        <StudyItemPicker program={program} value={item} onChange={selectItem} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
      onHidden={onHidden}
      title={t(task ? 'editor.editTask' : 'editor.addTask')}
      footer={<Button label={t(task ? 'common:apply' : 'editor.add')} onPress={submitForm} />}
    >
      <Field label={t('editor.item')}>
        <PickerBox
          label={t('editor.item')}
          text={getStudyItemName(item, locale)}
          icon={ChevronDown}
          onPress={() => setIsPicking(true)}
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
      <DaysField
        weekStart={program.weekStart}
        hint={t(task ? 'editor.moveHint' : 'editor.repeatHint')}
        days={days}
        onChange={(value) => form.setValue('days', value)}
      />
      <FormTextField
        form={form}
        name="note"
        label={t('editor.note')}
        placeholder={t('editor.notePlaceholder')}
      />
    </Sheet>
  );
}
