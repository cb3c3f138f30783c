import { defineTour } from '../support/defineTour';

defineTour('reports', "a student's files", async (tour) => {
  const { t, pressButton, pressTab, captureState } = tour;
  await tour.openApp('student');
  await pressTab(t('tabs.exams'));
  await pressButton('LGS Genel Deneme 8');
  await Promise.all([tour.page.waitForEvent('download'), pressButton(t('reports:shareResult'))]);
  await captureState('result-button');
  await pressButton(t('back'));
  await pressTab(t('results:segments.progress'));
  await Promise.all([tour.page.waitForEvent('download'), pressButton(t('reports:progress.title'))]);
  await captureState('progress-row');
});

defineTour('reports', "a class's files", async (tour) => {
  const { t, pressButton, pressTab, captureState } = tour;
  await tour.openApp('admin');
  await pressTab(t('tabs.exams'));
  await pressButton('LGS Genel Deneme 8');
  await pressButton(t('reports:classResults.title'));
  const classButton = tour.page.getByRole('button', { name: '8-A', exact: true });
  await classButton.waitFor();
  await captureState('class-sheet');
  await Promise.all([tour.page.waitForEvent('download'), classButton.click()]);
  await pressButton(t('back'));

  await pressTab(t('tabs.people'));
  await pressTab(t('people:segments.classes'));
  await pressButton('8-A');
  await pressButton(t('reports:slips.title'));
  await captureState('slips-sheet');
  await Promise.all([tour.page.waitForEvent('download'), pressButton(t('reports:slips.confirm'))]);
});
