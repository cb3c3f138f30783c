import { defineTour } from '../support/defineTour';

defineTour('exams', 'overview and manual entry', async (tour) => {
  const { t, pressButton, pressTab, captureState, captureQueryScreen } = tour;
  await tour.openApp('admin');
  await captureQueryScreen('list', () => pressTab(t('tabs.exams')));
  await captureQueryScreen('overview', () => pressButton('LGS Genel Deneme 8'));
  await pressButton(t('exams:unpublish.action'));
  await captureState('unpublish-sheet');
  await pressButton(t('cancel'));
  await pressTab(t('exams:detail.averages'));
  await captureState('overview-averages');

  await captureQueryScreen('entry', () => pressButton(t('exams:detail.enterResults')));
  for (const [index, text] of ['17', '3', '', '7', '3', '5'].entries())
    await tour.page.getByRole('textbox').nth(index).fill(text);
  await captureState('entry-mismatch');
  await pressButton(t('exams:entry.topicRows', { subject: '' }));
  await pressButton(t('exams:entry.selectTopics'));
  await tour.pressCheckbox(/./);
  await captureState('entry-topic-sheet');
  await pressButton(t('done'));
  await captureState('entry-topics');
  await pressButton(t('back'));
  await captureState('discard-sheet');
});

defineTour('exams', 'first exam', async (tour) => {
  const { t, pressButton, captureState } = tour;
  await tour.openApp('emptyAdmin');
  await tour.pressTab(t('tabs.exams'));
  await captureState('list-empty');
  await pressButton(t('exams:create'));
  await tour.captureScreen('form');
  await pressButton(t('save'));
  await captureState('form-invalid');
  await tour.fillField(t('exams:form.title'), 'LGS Seviye Belirleme');
  await pressButton(t('save'));
  await tour.findText(t('exams:detail.noResults')).waitFor();
  await captureState('overview-empty');
  await pressButton(t('exams:detail.enterResults'));
  await captureState('entry-empty');
});

defineTour(
  'exams',
  "teacher's list",
  async ({ t, openApp, findControl, pressButton, captureQueryScreen }) => {
    await openApp('teacher');
    await findControl('button', t('exams:recent')).waitFor();
    await captureQueryScreen('teacher-list', () => pressButton(t('exams:recent')));
  },
);
