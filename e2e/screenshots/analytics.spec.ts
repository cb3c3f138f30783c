import { sql } from 'drizzle-orm';
import { defineTour } from '../support/defineTour';

defineTour('analytics', 'class', async (tour) => {
  const { t, pressButton, pressTab, pressRadio, captureState, captureScreen, captureQueryScreen } = tour;
  await tour.openApp('guidanceTeacher');
  await tour.findText(t('analytics:followUp.title')).waitFor();
  await captureQueryScreen('classes', () => pressTab(t('tabs.classes')));
  await tour.findText(/^AYT$/).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureState('classes-yks');
  await captureQueryScreen('class-progress', () => pressButton('8-A'));
  await tour.findText(t('results:progress.weakestFirst')).evaluate((element) => element.scrollIntoView());
  await captureState('class-subjects');
  await pressRadio(/Matematik|Mathematics/);
  await captureState('class-subject');
  await pressTab(t('analytics:class.segments.programs'));
  await captureScreen('class-programs');
  await pressTab(t('analytics:class.segments.students'));
  await pressRadio(t('analytics:students.sort.averageNet'));
  await captureScreen('class-students');
  await captureQueryScreen('student', () => pressButton('Deniz İnce'));
});

defineTour('analytics', 'follow-ups', async (tour) => {
  const { t, pressButton, captureState, captureScreen } = tour;
  await tour.openApp('admin');
  await tour.findText(t('analytics:followUp.title')).evaluate((element) => element.scrollIntoView());
  await captureScreen('home-follow-ups');
  await tour.captureQueryScreen('follow-ups', () => pressButton(t('analytics:followUp.title')));
  await tour.pressRadio(t('analytics:followUp.kinds.absences'));
  await pressButton('8-A');
  await captureState('student-follow-up');
  await pressButton(t('school:segments.absences'));
  await captureState('student-absences');
});

defineTour('analytics', 'student insights', async (tour) => {
  const { t, pressButton, pressTab, captureState, captureScreen } = tour;
  const missedTopic = tour.findControl('button', /derse katılmadın|on this topic/);
  await tour.openApp('student');
  await tour.findText(t('results:lastExam')).waitFor();
  await captureScreen('relative-home');
  await pressButton(t('program:priorities.topTopic'));
  await missedTopic.scrollIntoViewIfNeeded();
  await captureState('missed-priorities');
  await missedTopic.click();
  await captureState('missed-history');
  await pressButton(t('back'));
  await pressButton(t('back'));
  await pressTab(t('tabs.exams'));
  await captureScreen('relative-list');
  await pressButton('LGS Genel Deneme 6');
  await captureState('relative-detail');
  await pressButton(t('back'));
  await pressTab(t('results:segments.strengthMap'));
  await missedTopic.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('missed-map');
});

defineTour('analytics', 'empty states', async (tour) => {
  const { t, backend, pressButton, pressTab, captureState } = tour;
  await backend.pools.ownerDb.execute(sql`update exams set published = false`);
  await backend.pools.ownerDb.execute(sql`
    update users set class_id = null where class_id in (select id from classes where name = '8-B')`);
  await tour.openApp('teacher');
  await pressTab(t('tabs.classes'));
  await captureState('classes-without-results');
  await pressButton('8-A');
  await captureState('class-without-results');
  await pressTab(t('analytics:class.segments.students'));
  await captureState('class-students-without-results');
  await pressButton(t('back'));
  await pressButton('8-B');
  await captureState('class-without-students');
});
