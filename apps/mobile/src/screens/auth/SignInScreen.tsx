import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { authRoutes } from '@netrota/core/api/auth';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { createSubmitHandler } from '../../components/forms/createSubmitHandler';
import { FormTextField } from '../../components/forms/FormTextField';
import { EMAIL_INPUT, PASSWORD_INPUT } from '../../components/forms/inputPresets';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScreenScroll } from '../../components/screen/ScreenScroll';
import { useSignIn } from '../../hooks/queries/useAuth';
import { useAppLinks } from '../../hooks/useAppLinks';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { assignErrorText } from '../../i18n/errorText';
import type { ScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/RequestError';
import { SPACING } from '../../theme/metrics';
import { CodePrompt } from './CodePrompt';

const SCREENS_BY_LINK_ACTION = { activate: 'Activation', 'reset-password': 'ResetPassword' } as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const form = useSchemaForm(authRoutes.login.body, { email: '', password: '' });
  const signIn = useSignIn();
  const errorTexts = assignErrorText(signIn.error, { invalid_credentials: 'password' });
  const submitForm = createSubmitHandler(form, signIn, (body) => signIn.mutate({ body }));
  const canRetry = hasErrorCode(signIn.error, 'timeout', 'connection_needed');
  // This screen is the root of the signed-out stack, so it is mounted whenever a link can be opened.
  useAppLinks(({ action, code }) => navigation.navigate(SCREENS_BY_LINK_ACTION[action], { code }));

  return (
    <Screen>
      <ScreenScroll>
        <Column align="center" gap="xs" style={styles.brand}>
          <BrandMark size={84} />
          <AppText role="heading" variant="figure">
            {t('common:appName')}
          </AppText>
          <AppText variant="paragraph" color="onSurfaceMuted" align="center">
            {t('tagline')}
          </AppText>
        </Column>
        <FormTextField {...EMAIL_INPUT} form={form} name="email" nextName="password" label={t('email')} />
        <FormTextField
          {...PASSWORD_INPUT}
          form={form}
          name="password"
          label={t('password')}
          error={errorTexts.password}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        {errorTexts.form && <Notice tone="error" text={errorTexts.form} />}
        <Button
          label={canRetry ? t('common:retry') : t('signIn')}
          isBusy={signIn.isPending}
          onPress={submitForm}
        />
        <Button
          variant="text"
          isCompact
          label={t('forgotPassword.title')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
        <CodePrompt
          title={t('activation.promptTitle')}
          subtitle={t('activation.promptMessage')}
          onPress={() => navigation.navigate('Activation')}
        />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingTop: SPACING.xxl, paddingBottom: SPACING.xl },
});
