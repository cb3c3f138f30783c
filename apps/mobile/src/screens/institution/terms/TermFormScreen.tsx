import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { termFieldsSchema } from '@netrota/core/api/institution';
import { DeleteButton } from '../../../components/DeleteButton';
import { FormBody } from '../../../components/forms/FormBody';
import { FormDateField } from '../../../components/forms/FormDateField';
import { FormTextField } from '../../../components/forms/FormTextField';
import { useFormOutcome } from '../../../components/forms/useFormOutcome';
import { StackHeader } from '../../../components/headers/StackHeader';
import { Screen } from '../../../components/screen/Screen';
import { useCreateTerm, useDeleteTerm, useUpdateTerm } from '../../../hooks/queries/useInstitution';
import { useClientId } from '../../../hooks/useClientId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/routes';

export function TermFormScreen({ route }: ScreenProps<'TermForm'>): ReactNode {
  const { t } = useTranslation('institution');
  const { id: termId, ...term } = route.params.term;
  const newTermId = useClientId();
  const form = useSchemaForm(termFieldsSchema, term);
  const { discardSheet, closeForm, saveCallbacks } = useFormOutcome(form, { term_overlap: 'endDate' });
  const createTerm = useCreateTerm();
  const updateTerm = useUpdateTerm();
  const deleteTerm = useDeleteTerm();

  const submitForm = form.handleSubmit((fields) => {
    if (termId) updateTerm.mutate({ params: { termId }, body: fields }, saveCallbacks);
    else createTerm.mutate({ body: { ...fields, id: newTermId } }, saveCallbacks);
  });

  const deleteButton = termId !== undefined && (
    <DeleteButton
      label={t('terms.delete')}
      message={t('deleteMessage', { name: term.name })}
      isBusy={deleteTerm.isPending}
      onConfirm={() =>
        deleteTerm.mutate(
          { params: { termId } },
          { onSuccess: () => closeForm({ toastText: t('terms.deleted') }) },
        )
      }
    />
  );
  return (
    <Screen header={<StackHeader title={t(termId ? 'terms.edit' : 'terms.add')} action={deleteButton} />}>
      <FormBody isSaving={createTerm.isPending || updateTerm.isPending} onSave={submitForm}>
        <FormTextField form={form} name="name" label={t('terms.name')} />
        <FormDateField form={form} name="startDate" dependentName="endDate" label={t('terms.startDate')} />
        <FormDateField form={form} name="endDate" label={t('terms.endDate')} />
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
