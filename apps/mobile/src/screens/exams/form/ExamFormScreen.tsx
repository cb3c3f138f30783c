import { StackActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { examFieldsSchema, sectionsSchema } from '@netrota/core/api/exams';
import { EXAM_TYPES, type ExamType } from '@netrota/core/domain/curriculum';
import { createDefaultSections } from '@netrota/core/domain/resultValidation';
import { Field } from '../../../components/forms/Field';
import { FormBody } from '../../../components/forms/FormBody';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useFormOutcome } from '../../../components/forms/useFormOutcome';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useCreateExam, useUpdateExam } from '../../../hooks/queries/useExams';
import { useClientId } from '../../../hooks/useClientId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useTurkeyClock';
import type { ScreenProps } from '../../../navigation/routes';
import { DeleteExamButton } from './DeleteExamButton';
import { SectionsField } from './SectionsField';

const examFormSchema = examFieldsSchema.extend({ type: z.enum(EXAM_TYPES), sections: sectionsSchema });

export function ExamFormScreen({ route }: ScreenProps<'ExamForm'>): ReactNode {
  const { t } = useTranslation('exams');
  const { exam, isForImport } = route.params;
  const today = useToday();
  const newExamId = useClientId();
  const form = useSchemaForm(
    examFormSchema,
    exam ?? { title: '', publisher: '', date: today, type: 'LGS', sections: createDefaultSections('LGS') },
  );
  const examType = useWatch({ control: form.control, name: 'type' });
  const { discardSheet, closeForm } = useFormOutcome(form);
  const createExam = useCreateExam();
  const updateExam = useUpdateExam();

  function changeExamType(newExamType: ExamType): void {
    form.setValue('type', newExamType, { shouldDirty: true });
    form.setValue('sections', createDefaultSections(newExamType));
  }

  function openSavedExam({ id }: { id: string }): void {
    closeForm({ action: StackActions.popTo(isForImport ? 'ResultImport' : 'ExamOverview', { examId: id }) });
  }

  function closeExamScreens(): void {
    closeForm({ toastText: t('form.deleted'), action: StackActions.popToTop() });
  }

  const submitForm = form.handleSubmit(({ type, ...fields }) => {
    if (exam) updateExam.mutate({ params: { examId: exam.id }, body: fields }, { onSuccess: openSavedExam });
    else createExam.mutate({ body: { ...fields, type, id: newExamId } }, { onSuccess: openSavedExam });
  });

  return (
    <Screen
      header={
        <StackHeader
          title={t(exam ? 'edit' : 'create')}
          action={exam && <DeleteExamButton exam={exam} onDeleted={closeExamScreens} />}
        />
      }
    >
      <FormBody
        note={exam ? undefined : t('draftNote')}
        isSaving={createExam.isPending || updateExam.isPending}
        onSave={submitForm}
      >
        {!exam && (
          <Field label={t('form.type')}>
            <SegmentedControl
              options={EXAM_TYPES.map((value) => ({ value, label: value }))}
              value={examType}
              onChange={changeExamType}
            />
          </Field>
        )}
        <FormTextField
          form={form}
          name="title"
          nextName="publisher"
          label={t('form.title')}
          placeholder={t('form.titlePlaceholder')}
          autoCapitalize="words"
        />
        <FormTextField form={form} name="publisher" label={t('form.publisher')} autoCapitalize="words" />
        <FormDateField form={form} name="date" label={t('form.date')} />
        <Controller
          control={form.control}
          name="sections"
          render={({ field, fieldState }) => (
            <SectionsField
              examType={examType}
              sections={field.value}
              onChange={field.onChange}
              isInvalid={fieldState.invalid}
            />
          )}
        />
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
