import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { examFieldsSchema, sectionsSchema } from '@netrota/core/api/exams';
import { EXAM_TYPES, type ExamType } from '@netrota/core/domain/curriculum';
import { createDefaultSections } from '@netrota/core/domain/resultValidation';
import { Button } from '../../../components/Button';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { Field } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { ScreenFooter } from '../../../components/screen/ScreenFooter';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useCreateExam, useUpdateExam } from '../../../hooks/queries/useExams';
import { useClientId } from '../../../hooks/useClientId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useTurkeyClock';
import type { ScreenProps } from '../../../navigation/routes';
import { showToast } from '../../../utils/toast';
import { DeleteExamButton } from './DeleteExamButton';
import { SectionsField } from './SectionsField';

const examFormSchema = examFieldsSchema.extend({ type: z.enum(EXAM_TYPES), sections: sectionsSchema });

export function ExamFormScreen({ route, navigation }: ScreenProps<'ExamForm'>): ReactNode {
  const { t } = useTranslation(['exams', 'common']);
  const { exam, isForImport } = route.params;
  const today = useToday();
  const newExamId = useClientId();
  const form = useSchemaForm(
    examFormSchema,
    exam ?? { title: '', publisher: '', date: today, type: 'LGS', sections: createDefaultSections('LGS') },
  );
  const examType = useWatch({ control: form.control, name: 'type' });
  const { discardSheet, allowExit } = useDiscardGuard(form.formState.isDirty);
  const createExam = useCreateExam();
  const updateExam = useUpdateExam();

  function changeExamType(newExamType: ExamType): void {
    form.setValue('type', newExamType, { shouldDirty: true });
    form.setValue('sections', createDefaultSections(newExamType));
  }

  function openSavedExam({ id }: { id: string }): void {
    allowExit();
    showToast(t('common:saved'));
    navigation.popTo(isForImport ? 'ResultImport' : 'ExamOverview', { examId: id });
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
          action={exam && <DeleteExamButton exam={exam} onDeleted={allowExit} />}
        />
      }
    >
      <ScreenScroll>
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
        <Controller
          control={form.control}
          name="date"
          render={({ field, fieldState }) => (
            <DateTimeField
              mode="date"
              label={t('form.date')}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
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
      </ScreenScroll>
      <ScreenFooter note={exam ? undefined : t('draftNote')}>
        <Button
          label={t('common:save')}
          isBusy={createExam.isPending || updateExam.isPending}
          onPress={submitForm}
        />
      </ScreenFooter>
      {discardSheet}
    </Screen>
  );
}
