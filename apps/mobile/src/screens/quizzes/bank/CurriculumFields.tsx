import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { QuestionFields } from '@netrota/core/api/quizQuestions';
import { SelectField } from '../../../components/forms/SelectField';
import { useCurriculumOptions } from './useCurriculumOptions';

export function CurriculumFields({ form }: { form: UseFormReturn<QuestionFields> }): ReactNode {
  const { t } = useTranslation(['quizzes', 'common']);
  const subject = useController({ control: form.control, name: 'subjectId' });
  const topic = useController({ control: form.control, name: 'topicId' });
  const { subjectOptions, topicOptions } = useCurriculumOptions(subject.field.value);

  function changeSubject(subjectId: string): void {
    if (subjectId === subject.field.value) return;
    subject.field.onChange(subjectId);
    topic.field.onChange('');
  }

  return (
    <>
      <SelectField
        label={t('question.subject')}
        options={subjectOptions}
        value={subject.field.value}
        onChange={changeSubject}
        error={subject.fieldState.invalid ? t('common:validation.required') : undefined}
      />
      {subject.field.value !== '' && (
        <SelectField
          label={t('question.topic')}
          options={topicOptions}
          value={topic.field.value}
          onChange={topic.field.onChange}
          error={topic.fieldState.error?.message}
        />
      )}
    </>
  );
}
