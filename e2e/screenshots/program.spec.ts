import { sql } from 'drizzle-orm';
import { defineTour } from '../support/defineTour';

defineTour('program', 'student', async (tour) => {
  const { t, page, pressButton, captureState, captureScreen, captureQueryScreen } = tour;
  await tour.openApp('student');
  await tour.findText(t('program:priorities.topTopic')).waitFor();
  await captureState('home');
  await captureQueryScreen('priorities', () => pressButton(t('program:priorities.topTopic')));
  await pressButton(t('back'));
  await tour.pressTab(t('tabs.program'));
  await captureScreen('week');
  await tour.backend.pools.ownerDb.execute(sql`delete from task_progress where solved is null`);
  await pressButton(t('previousWeek'));
  await captureState('week-missed');
  await pressButton(t('nextWeek'));
  await pressButton(/\d (soru|questions)/);
  await captureState('solved-sheet');

  await tour.setOffline(true);
  await pressButton(t('program:task.saveAsDone'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await captureState('week-pending-sync');
  await tour.pressTab(t('tabs.home'));
  await pressButton(t('home:openMenu'));
  await pressButton(t('signOut'));
  await captureState('sign-out-sheet');
});

defineTour('program', 'parent', async (tour) => {
  const { t, pressButton, captureState } = tour;
  await tour.openApp('parent');
  await pressButton(t('program:week.tileLabel'));
  await captureState('parent-week');
  await tour.captureQueryScreen('parent-last-week', () => pressButton(t('previousWeek')));
  await pressButton(t('nextWeek'));
  await pressButton(t('nextWeek'));
  await captureState('week-empty');
});

defineTour('program', 'student without topic rows or a program', async (tour) => {
  const { t, pressButton, captureState } = tour;
  const db = tour.backend.pools.ownerDb;
  await db.execute(sql`truncate result_topics, study_programs cascade`);
  await tour.openApp('yksStudent');
  await tour.findText(t('program:noTasksToday')).waitFor();
  await captureState('home-empty');
  await pressButton(t('program:priorities.topSubject'));
  await captureState('priorities-by-subject');
  await tour.captureQueryScreen('subject-history', () => pressButton(t('program:priorities.unit')));

  await db.execute(sql`update exams set published = false`);
  await tour.openApp('student');
  await tour.pressTab(t('tabs.program'));
  await pressButton(t('program:priorities.title'));
  await captureState('priorities-empty');
});
