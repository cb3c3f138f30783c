import { defineTour } from '../support/defineTour';

defineTour(
  'auth',
  'sign-in and activation',
  async ({ t, openApp, fillField, findText, pressButton, captureScreen, captureState }) => {
    await openApp(null);
    await fillField(t('auth:email'), 'elif@example.com');
    await captureScreen('sign-in');
    await fillField(t('auth:password'), 'wrong-password');
    await pressButton(t('auth:signIn'));
    await findText(t('auth:errors.invalid_credentials')).waitFor();
    await captureState('sign-in-refused');
    await pressButton(t('auth:activation.promptTitle'));
    await captureScreen('activation');
    await pressButton(t('auth:activation.submit'));
    await captureState('activation-invalid');
  },
);
