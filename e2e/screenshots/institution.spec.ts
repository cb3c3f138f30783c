import { defineTour } from '../support/defineTour';

defineTour('institution', 'settings and terms', async (tour) => {
  const { t, pressButton, captureScreen } = tour;
  await tour.openApp('admin');
  await tour.captureQueryScreen('settings', () => tour.pressTab(t('tabs.institution')));
  await pressButton(t('institution:editName'));
  await tour.captureState('name-form');
  await pressButton(t('back'));
  await pressButton(t('institution:links.Terms.hint'));
  await captureScreen('terms');
  await pressButton(t('institution:terms.add'));
  await captureScreen('term-form');
});

defineTour('institution', 'checklist and topics', async (tour) => {
  const { t, pressButton, captureState, captureScreen } = tour;
  await tour.openApp('emptyAdmin');
  await tour.findText(t('institution:setup.title')).waitFor();
  await captureScreen('checklist');
  await tour.pressTab(t('tabs.institution'));
  await pressButton(t('institution:links.OwnTopics.title'));
  await captureState('topics-empty');
  await pressButton(t('institution:topics.add'));
  await pressButton(t('save'));
  await captureState('topic-form-invalid');
  await pressButton(`${t('institution:topics.subject')}:`);
  await tour.pressRadio('LGS · Mat');
  await tour.fillField(t('institution:topics.name'), 'Yeni Nesil Problemler');
  await pressButton(t('save'));
  await tour.findControl('button', 'Yeni Nesil Problemler').waitFor();
  await captureScreen('topics');
});
