import { sql } from 'drizzle-orm';
import { defineTour } from '../support/defineTour';

defineTour('results', 'list, detail and comparison', async (tour) => {
  const { t, pressButton, pressTab, pressCheckbox, pressRadio, captureState, captureQueryScreen } = tour;
  await tour.openApp('student');
  await captureQueryScreen('list', () => pressTab(t('tabs.exams')));
  await captureQueryScreen('detail', () => pressButton('LGS Genel Deneme 8'));
  await pressButton(/^Mat/);
  await captureState('detail-topics');
  await pressButton(t('back'));

  await pressButton(t('results:compare.title'));
  for (const examNumber of [6, 7, 8]) await pressCheckbox(`Deneme ${examNumber}`);
  await captureState('list-selection');
  await captureQueryScreen('compare', () => pressButton(t('results:compare.submit', { count: 3 })));
  await pressButton(t('back'));
  for (const examNumber of [4, 5]) await pressCheckbox(`Deneme ${examNumber}`);
  await pressButton(t('results:compare.submit', { count: 5 }));
  await tour.captureScreen('compare-five');
  await pressButton(t('back'));
  await pressButton(t('cancel'));

  await pressButton(t('results:list.filter'));
  await pressRadio('Pusula');
  await pressButton(t('results:scope.startDate'));
  await tour.fillField(t('results:scope.startDate'), '2099-01-01');
  await captureState('filter-sheet');
  await pressButton(t('done'));
  await captureState('list-no-match');
});

defineTour('results', 'progress and strength map', async (tour) => {
  const { t, pressButton, pressTab, pressRadio, captureScreen, captureQueryScreen } = tour;
  await tour.openApp('student');
  await pressTab(t('tabs.exams'));
  await tour.findControl('button', t('results:compare.title')).waitFor();
  await captureQueryScreen('progress', () => pressTab(t('results:segments.progress')));
  await pressRadio(/^Mat/);
  await captureScreen('progress-subject');
  await pressButton(t('results:scope.title'));
  await tour.captureState('scope-sheet');
  await pressButton(t('apply'));
  await pressTab(t('results:segments.strengthMap'));
  await captureScreen('strength-map');
  await captureQueryScreen('topic-history', () => pressButton(`, ${t('results:strength.levels.weak')},`));
});

defineTour(
  'results',
  'parent',
  async ({ t, openApp, pressButton, pressTab, pressRadio, captureScreen, captureState }) => {
    await openApp('parent');
    await pressTab(t('tabs.exams'));
    await pressButton(t('children.switch'));
    await captureState('child-sheet');
    await pressRadio('Ünal Şahin');
    await captureScreen('parent-list');
  },
);

defineTour('results', 'student without results', async ({ t, backend, openApp, pressTab, captureState }) => {
  await backend.pools.ownerDb.execute(sql`update exams set published = false`);
  await openApp('student');
  await pressTab(t('tabs.exams'));
  await captureState('list-empty');
});
