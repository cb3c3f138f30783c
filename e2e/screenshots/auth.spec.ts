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

defineTour('auth', 'password reset', async (tour) => {
  const { t, fillField, pressButton, captureScreen, captureState } = tour;
  await tour.openApp(null);
  await pressButton(t('auth:forgotPassword.title'));
  await captureScreen('forgot-password');
  await pressButton(t('auth:forgotPassword.submit'));
  await captureState('forgot-password-invalid');
  await fillField(t('auth:email'), 'elif@example.com');
  await pressButton(t('auth:forgotPassword.submit'));
  await tour.findText(t('auth:reset.title')).waitFor();
  await captureScreen('reset-password');
  await fillField(t('auth:reset.code'), 'AAAAA-AAAAA');
  await fillField(t('auth:newPassword'), 'second-password');
  await pressButton(t('auth:reset.submit'));
  await tour.findText(t('auth:errors.invalid_code')).waitFor();
  await captureState('reset-password-refused');
});
