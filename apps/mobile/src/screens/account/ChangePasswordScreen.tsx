import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '@netrota/core/api/account';
import { MIN_PASSWORD_LENGTH } from '@netrota/core/api/auth';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { NEW_PASSWORD_INPUT, PASSWORD_INPUT } from '../../components/forms/inputPresets';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { StackHeader } from '../../components/headers/StackHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { useChangePassword } from '../../hooks/queries/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { assignErrorText } from '../../i18n/errorText';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../utils/toast';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const form = useSchemaForm(accountRoutes.changePassword.body, { currentPassword: '', newPassword: '' });
  const { discardSheet, allowExit } = useDiscardGuard(form.formState.isDirty);
  const passwordChange = useChangePassword();
  const errorTexts = assignErrorText(passwordChange.error, { wrong_password: 'currentPassword' });

  function closeScreen(): void {
    allowExit();
    showToast(t('password.changed'));
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((body) => passwordChange.mutate({ body }, { onSuccess: closeScreen }));

  return (
    <Screen header={<StackHeader title={t('password.title')} />}>
      <ScreenScroll>
        <AppText variant="paragraph" color="onSurfaceMuted">
          {t('password.introduction')}
        </AppText>
        <FormTextField
          {...PASSWORD_INPUT}
          form={form}
          name="currentPassword"
          nextName="newPassword"
          label={t('password.current')}
          error={errorTexts.currentPassword}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          form={form}
          name="newPassword"
          label={t('auth:newPassword')}
          hint={t('auth:passwordHint', { count: MIN_PASSWORD_LENGTH })}
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
        {errorTexts.form && <Notice tone="error" text={errorTexts.form} />}
        <Button label={t('common:save')} isBusy={passwordChange.isPending} onPress={submitForm} />
      </ScreenScroll>
      {discardSheet}
    </Screen>
  );
}
