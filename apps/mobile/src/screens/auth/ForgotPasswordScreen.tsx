import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { accountRoutes } from '@netrota/core/api/account';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { createSubmitHandler } from '../../components/forms/createSubmitHandler';
import { FormTextField } from '../../components/forms/FormTextField';
import { EMAIL_INPUT } from '../../components/forms/inputPresets';
import { StackHeader } from '../../components/headers/StackHeader';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { Illustration } from '../../components/states/Illustration';
import { useRequestPasswordReset } from '../../hooks/queries/useAccount';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getErrorText } from '../../i18n/errorText';
import type { ScreenProps } from '../../navigation/routes';
import { CodePrompt } from './CodePrompt';

export function ForgotPasswordScreen({ route, navigation }: ScreenProps<'ForgotPassword'>): ReactNode {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(accountRoutes.requestPasswordReset.body, { email: route.params.email ?? '' });
  const resetRequest = useRequestPasswordReset();
  const submitForm = createSubmitHandler(form, resetRequest, (body) =>
    resetRequest.mutate(
      { body },
      { onSuccess: () => navigation.navigate('ResetPassword', { recipientEmail: body.email }) },
    ),
  );

  return (
    <Screen header={<StackHeader title={t('forgotPassword.title')} />}>
      <ScreenScroll>
        <Column align="center" gap="lg">
          <Illustration icon={KeyRound} />
          <AppText variant="paragraph" color="onSurfaceMuted" align="center">
            {t('forgotPassword.introduction')}
          </AppText>
        </Column>
        <FormTextField
          {...EMAIL_INPUT}
          form={form}
          name="email"
          label={t('email')}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
        {resetRequest.error && <Notice tone="error" text={getErrorText(resetRequest.error)} />}
        <Button label={t('forgotPassword.submit')} isBusy={resetRequest.isPending} onPress={submitForm} />
        <CodePrompt
          title={t('forgotPassword.haveCode')}
          subtitle={t('forgotPassword.haveCodeHint')}
          onPress={() => navigation.navigate('ResetPassword', {})}
        />
      </ScreenScroll>
    </Screen>
  );
}
