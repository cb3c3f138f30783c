import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { authRoutes, MIN_PASSWORD_LENGTH } from '@netrota/core/api/auth';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { createSubmitHandler } from '../../components/forms/createSubmitHandler';
import { FormTextField } from '../../components/forms/FormTextField';
import { ACCOUNT_CODE_INPUT, EMAIL_INPUT, NEW_PASSWORD_INPUT } from '../../components/forms/inputPresets';
import { StackHeader } from '../../components/headers/StackHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { useActivateAccount } from '../../hooks/queries/useAuth';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { assignErrorText } from '../../i18n/errorText';
import type { ScreenProps } from '../../navigation/routes';

export function ActivationScreen({ route }: ScreenProps<'Activation'>): ReactNode {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(authRoutes.activate.body, {
    inviteCode: route.params?.code ?? '',
    email: '',
    password: '',
  });
  const activation = useActivateAccount();
  const errorTexts = assignErrorText(activation.error, {
    invalid_code: 'inviteCode',
    code_expired: 'inviteCode',
    invite_email_mismatch: 'email',
    email_taken: 'email',
  });
  const submitForm = createSubmitHandler(form, activation, (body) => activation.mutate({ body }));

  return (
    <Screen header={<StackHeader title={t('activation.title')} />}>
      <ScreenScroll>
        <AppText variant="paragraph" color="onSurfaceMuted">
          {t('activation.introduction')}
        </AppText>
        <FormTextField
          {...ACCOUNT_CODE_INPUT}
          form={form}
          name="inviteCode"
          nextName="email"
          label={t('activation.inviteCode')}
          error={errorTexts.inviteCode}
        />
        <FormTextField
          {...EMAIL_INPUT}
          form={form}
          name="email"
          nextName="password"
          label={t('email')}
          hint={t('activation.emailHint')}
          error={errorTexts.email}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT}
          form={form}
          name="password"
          label={t('password')}
          hint={t('passwordHint', { count: MIN_PASSWORD_LENGTH })}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        {errorTexts.form && <Notice tone="error" text={errorTexts.form} />}
        <Button label={t('activation.submit')} isBusy={activation.isPending} onPress={submitForm} />
      </ScreenScroll>
    </Screen>
  );
}
