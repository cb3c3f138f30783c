import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '@netrota/core/api/account';
import { MIN_PASSWORD_LENGTH } from '@netrota/core/api/auth';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { createSubmitHandler } from '../../components/forms/createSubmitHandler';
import { FormTextField } from '../../components/forms/FormTextField';
import { ACCOUNT_CODE_INPUT, NEW_PASSWORD_INPUT } from '../../components/forms/inputPresets';
import { StackHeader } from '../../components/headers/StackHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { useResetPassword } from '../../hooks/queries/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { assignErrorText } from '../../i18n/errorText';
import type { ScreenProps } from '../../navigation/routes';

export function ResetPasswordScreen({ route, navigation }: ScreenProps<'ResetPassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const { code = '', recipientEmail } = route.params;
  const form = useSchemaForm(accountRoutes.resetPassword.body, { code, password: '' });
  const passwordReset = useResetPassword();
  const errorTexts = assignErrorText(passwordReset.error, { invalid_code: 'code', code_expired: 'code' });
  const submitForm = createSubmitHandler(form, passwordReset, (body) => passwordReset.mutate({ body }));

  return (
    <Screen header={<StackHeader title={t('reset.title')} />}>
      <ScreenScroll>
        {recipientEmail ? <Notice tone="success" text={t('reset.sent', { email: recipientEmail })} /> : null}
        <AppText variant="paragraph" color="onSurfaceMuted">
          {t('reset.introduction')}
        </AppText>
        <FormTextField
          {...ACCOUNT_CODE_INPUT}
          form={form}
          name="code"
          nextName="password"
          label={t('reset.code')}
          error={errorTexts.code}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          form={form}
          name="password"
          label={t('newPassword')}
          hint={t('passwordHint', { count: MIN_PASSWORD_LENGTH })}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        {errorTexts.form && <Notice tone="error" text={errorTexts.form} />}
        <Button label={t('reset.submit')} isBusy={passwordReset.isPending} onPress={submitForm} />
        <Button
          variant="text"
          isCompact
          label={t('reset.requestNewCode')}
          onPress={() => navigation.popTo('ForgotPassword', {})}
        />
      </ScreenScroll>
    </Screen>
  );
}
