import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '@netrota/core/api/account';
import { MIN_PASSWORD_LENGTH } from '@netrota/core/api/auth';
import { AppText } from '../../components/AppText';
import { createSubmitHandler } from '../../components/forms/createSubmitHandler';
import { FormBody } from '../../components/forms/FormBody';
import { FormTextField } from '../../components/forms/FormTextField';
import { NEW_PASSWORD_INPUT, PASSWORD_INPUT } from '../../components/forms/inputPresets';
import { useFormOutcome } from '../../components/forms/useFormOutcome';
import { StackHeader } from '../../components/headers/StackHeader';
import { Screen } from '../../components/screen/Screen';
import { useChangePassword } from '../../hooks/queries/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export function ChangePasswordScreen(): ReactNode {
  const { t } = useTranslation(['account', 'auth']);
  const form = useSchemaForm(accountRoutes.changePassword.body, { currentPassword: '', newPassword: '' });
  const { discardSheet, closeForm, saveCallbacks } = useFormOutcome(form, {
    wrong_password: 'currentPassword',
  });
  const passwordChange = useChangePassword();

  const submitForm = createSubmitHandler(form, passwordChange, (body) =>
    passwordChange.mutate(
      { body },
      { ...saveCallbacks, onSuccess: () => closeForm({ toastText: t('password.changed') }) },
    ),
  );

  return (
    <Screen header={<StackHeader title={t('password.title')} />}>
      <FormBody isSaving={passwordChange.isPending} onSave={submitForm}>
        <AppText variant="paragraph" color="onSurfaceMuted">
          {t('password.introduction')}
        </AppText>
        <FormTextField
          {...PASSWORD_INPUT}
          form={form}
          name="currentPassword"
          nextName="newPassword"
          label={t('password.current')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          form={form}
          name="newPassword"
          label={t('auth:newPassword')}
          hint={t('auth:passwordHint', { count: MIN_PASSWORD_LENGTH })}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </FormBody>
      {discardSheet}
    </Screen>
  );
}
