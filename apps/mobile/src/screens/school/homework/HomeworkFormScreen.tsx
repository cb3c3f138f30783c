import { homeworkFieldsSchema } from '@netrota/core/api/schoolHomework';
import { addDaysToDate } from '@netrota/core/domain/dates';
import { WEEKDAY_COUNT } from '@netrota/core/domain/schedule';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useFormOutcome } from '../../../components/forms/useFormOutcome';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScroll } from '../../../components/screen/ScreenScroll';
import { useCreateHomework, useUpdateHomework } from '../../../hooks/queries/useHomework';
import { useClientId } from '../../../hooks/useClientId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/routes';
import { SaveFooter } from '../SaveFooter';

export function HomeworkFormScreen({ route }: ScreenProps<'HomeworkForm'>): ReactNode {
  const { t } = useTranslation(['school', 'common']);
  const { slotId, date, homework } = route.params;
  const newHomeworkId = useClientId();
  const form = useSchemaForm(
    homeworkFieldsSchema,
    homework ?? { title: '', details: '', dueDate: addDaysToDate(date, WEEKDAY_COUNT) },
  );
  const dueDate = useController({ control: form.control, name: 'dueDate' });
  const { discardSheet, saveCallbacks } = useFormOutcome(form, { due_before_lesson: 'dueDate' });
  const createHomework = useCreateHomework();
  const updateHomework = useUpdateHomework();

  const submitForm = form.handleSubmit((fields) => {
    if (homework) updateHomework.mutate({ params: { homeworkId: homework.id }, body: fields }, saveCallbacks);
    else
      createHomework.mutate(
        { params: { slotId, date }, body: { ...fields, id: newHomeworkId } },
        saveCallbacks,
      );
  });

  return (
    <Screen header={<StackHeader title={t(homework ? 'homework.edit' : 'homework.create')} />}>
      <ScreenScroll>
        <FormTextField
          form={form}
          name="title"
          nextName="details"
          label={t('homework.title')}
          placeholder={t('homework.titlePlaceholder')}
        />
        <FormTextField form={form} name="details" label={t('homework.details')} multiline />
        <DateTimeField
          mode="date"
          label={t('homework.dueDate')}
          minimumDate={date}
          value={dueDate.field.value}
          onChange={dueDate.field.onChange}
          error={dueDate.fieldState.error?.message}
        />
      </ScreenScroll>
      <SaveFooter
        label={t('common:save')}
        note={t(homework ? 'homework.editNote' : 'homework.createNote')}
        isBusy={createHomework.isPending || updateHomework.isPending}
        onPress={submitForm}
      />
      {discardSheet}
    </Screen>
  );
}
