import { defineTour } from '../support/defineTour';

defineTour('reportCards', 'reading as a parent', async (tour) => {
  await tour.openApp('parent');
  const homeCard = tour.findControl('button', `${tour.t('reportCards:reportCard')} ·`);
  await homeCard.waitFor();
  await tour.captureScreen('home-card');
  await tour.captureQueryScreen('cards', () => homeCard.click());
});
