import { defineTour } from '../support/defineTour';

defineTour('account', 'settings', async (tour) => {
  const { t, pressButton, captureScreen, captureState } = tour;
  await tour.openApp('student');
  await pressButton(t('home:openMenu'));
  await pressButton(t('settings'));
  await captureScreen('settings');
  await pressButton(t('account:theme.title'));
  await captureState('theme-sheet');
  await pressButton(t('close'));

  await pressButton(t('account:privacy.title'));
  await captureScreen('privacy');
  await pressButton(t('back'));

  await pressButton(t('account:deletion.title'));
  await captureState('deletion-sheet');
  await pressButton(t('account:deletion.confirm'));
  await tour.findText(t('account:deletion.waiting')).waitFor();
  await tour.findText(t('account:version', { version: '' })).scrollIntoViewIfNeeded();
  await captureState('deletion-requested');
  await pressButton(t('account:deletion.waiting'));
  await captureState('withdrawal-sheet');
  await pressButton(t('close'));

  await pressButton(t('account:password.title'));
  await captureScreen('change-password');
  await tour.fillField(t('account:password.current'), 'wrong-password');
  await tour.fillField(t('auth:newPassword'), 'second-password');
  await pressButton(t('save'));
  await tour.findText(t('account:errors.wrong_password')).waitFor();
  await captureState('change-password-refused');
});

defineTour('account', 'deletion requests', async (tour) => {
  const { t, pressButton, captureState } = tour;
  await tour.openApp('admin');
  const notice = tour.findControl('button', t('account:requests.openCount', { count: 1 }));
  await notice.waitFor();
  await captureState('home-notice');
  await tour.captureQueryScreen('requests', () => notice.click());
  await pressButton(t('account:requests.erase'));
  await captureState('erase-sheet');
  await pressButton(t('account:requests.confirm'));
  await tour.findText(t('account:requests.erased')).waitFor();
  await tour.findControl('button', t('account:requests.erase')).waitFor({ state: 'hidden' });
  await captureState('requests-done');
});

defineTour('account', 'no deletion requests', async (tour) => {
  await tour.openApp('emptyAdmin');
  await tour.pressTab(tour.t('tabs.institution'));
  await tour.pressButton(tour.t('account:requests.title'));
  await tour.findText(tour.t('account:requests.emptyTitle')).waitFor();
  await tour.captureState('requests-empty');
});
