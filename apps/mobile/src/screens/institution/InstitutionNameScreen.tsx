import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { institutionFieldsSchema } from '@netrota/core/api/institution';
import { FormBody } from '../../components/forms/FormBody';
import { FormTextField } from '../../components/forms/FormTextField';
import { useFormOutcome } from '../../components/forms/useFormOutcome';
import { StackHeader } from '../../components/headers/StackHeader';
import { Screen } from '../../components/screen/Screen';
import { useUpdateInstitution } from '../../hooks/queries/useInstitution';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';

const nameFormSchema = institutionFieldsSchema.pick({ name: true });

export function InstitutionNameScreen({ route }: ScreenProps<'InstitutionName'>): ReactNode {
  const { t } = useTranslation('institution');
  const form = useSchemaForm(nameFormSchema, route.params);
  const { discardSheet, closeForm } = useFormOutcome(form);
  const updateInstitution = useUpdateInstitution();
  const submitForm = form.handleSubmit((body) =>
    updateInstitution.mutate({ body }, { onSuccess: () => closeForm() }),
  );
  return (
    <Screen header={<StackHeader title={t('editName')} />}>
      <FormBody isSaving={updateInstitution.isPending} onSave={submitForm}>
        <FormTextField
          form={form}
          name="name"
          label={t('name')}
          hint={t('nameHint')}
          autoCapitalize="words"
        />
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
