import { reportCards } from '../../apps/server/src/db/schema/reportCards';
import { defineTour } from '../support/defineTour';

defineTour('reportCards', 'reading as a parent', async (tour) => {
  await tour.openApp('parent');
  const homeCard = tour.findControl('button', `${tour.t('reportCards:reportCard')} ·`);
  await homeCard.waitFor();
  await tour.captureScreen('home-card');
  await tour.captureQueryScreen('cards', () => homeCard.click());
});

async function openCardsAsAdmin({ t, openApp, pressTab, pressButton }) {
  await openApp('admin');
  await pressTab(t('tabs.people'));
  await pressButton(/8-A · No/);
  await pressButton(t('people:detail.reportCards'));
}

defineTour('reportCards', 'editing a card', async (tour) => {
  const { t, pressButton, captureState } = tour;
  await openCardsAsAdmin(tour);
  await tour.findControl('button', t('reportCards:edit')).waitFor();
  await captureState('cards-admin');
  await pressButton(t('reportCards:edit'));
  await tour.captureScreen('form-edit');
  await pressButton(t('reportCards:form.delete'));
  await captureState('delete-sheet');
});

defineTour('reportCards', 'first card', async (tour) => {
  const { t, pressButton, captureState } = tour;
  const fillScore = (subject: string, score: string) =>
    tour.fillField(t('reportCards:form.scoreLabel', { subject }), score);
  await tour.backend.pools.ownerDb.delete(reportCards);
  await openCardsAsAdmin(tour);
  await tour.findText(t('reportCards:empty.title')).waitFor();
  await captureState('cards-empty');
  await pressButton(t('reportCards:add'));
  await fillScore('Türkçe', '92');
  await tour.captureScreen('form-new');
  await fillScore('Matematik', '845');
  await pressButton(t('save'));
  await captureState('form-invalid');
  await fillScore('Matematik', '84,5');
  await pressButton(t('reportCards:form.addSubject'));
  await tour.fillField(t('reportCards:form.subjectLabel', { number: 7 }), 'Bilişim Teknolojileri ve Yazılım');
  await fillScore('Bilişim Teknolojileri ve Yazılım', '100');
  await pressButton(t('save'));
  await tour.findText(t('reportCards:averageOf', { count: 3 })).waitFor();
  await captureState('cards-saved');
});
