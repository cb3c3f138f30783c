import { sql } from 'drizzle-orm';
import { createTurkeyInstant, getTurkeyDate } from '@netrota/core/domain/dates';
import { defineTour } from '../support/defineTour';

defineTour('school', "teacher's week", async (tour) => {
  const { t, pressButton, captureState, captureQueryScreen } = tour;
  await tour.page.clock.setSystemTime(createTurkeyInstant(getTurkeyDate(new Date()), '10:50'));
  await tour.openApp('teacher');
  await tour.findText(t('school:teacherHome.current')).waitFor();
  await tour.captureScreen('teacher-home');
  await pressButton('Derse geç gelen');
  await captureState('lesson-rejected');
  await pressButton(t('back'));
  await captureQueryScreen('week', () => tour.pressTab(t('tabs.schedule')));

  // On a Monday, the current week has no approved lesson.
  await pressButton(t('previousWeek'));
  await pressButton(t('school:states.approved'));
  await captureState('lesson-approved');
  await pressButton(t('back'));
  await pressButton(t('nextWeek'));
  await pressButton(t('nextWeek'));
  await pressButton('8-A');
  await captureState('lesson-future');
});

defineTour('school', 'lesson', async (tour) => {
  const { t, pressButton, pressTab, captureState, captureQueryScreen } = tour;
  await tour.openApp('teacher');
  await tour.findText(t('school:teacherHome.today')).waitFor();
  await captureQueryScreen('lesson', () => pressButton('8-A'));
  await tour.pressRadio(`Deniz İnce: ${t('school:marks.absent')}`);
  await tour.pressRadio(`: ${t('school:marks.late')}`);
  await captureState('lesson-marked');
  await pressTab(t('school:lesson.segments.topic'));
  await pressButton(t('school:topic.curriculum'));
  await tour.pressCheckbox(/./);
  await pressButton(t('done'));
  await tour.captureScreen('lesson-topic');
  await pressTab(t('school:lesson.segments.homework'));
  await captureState('lesson-homework-empty');
  await pressButton(t('school:homework.create'));
  await pressButton(t('save'));
  await tour.captureScreen('homework-form');
  await tour.fillField(t('school:homework.title'), 'Olasılık, test 3 ve 4');
  await tour.fillField(t('school:homework.details'), 'Yapılamayan sorular derse getirilecek.');
  await pressButton(t('save'));
  await tour.findControl('button', 'Olasılık').waitFor();
  await captureState('lesson-homework');
  await captureQueryScreen('homework-detail', () => pressButton('Olasılık'));
});

defineTour('school', 'approvals', async (tour) => {
  const { t, pressButton, pressTab, captureState } = tour;
  await tour.openApp('admin');
  await tour.findControl('button', t('school:approvals.review')).waitFor();
  await captureState('admin-home');
  await tour.captureQueryScreen('approvals', () => pressButton(t('school:approvals.review')));
  await tour.pressCheckbox(/./);
  await pressButton(t('school:approvals.reject'));
  await tour.findText(t('school:approvals.reasonHint')).waitFor();
  await captureState('rejection-sheet');
  await pressButton(t('close'));
  for (const segment of ['missing', 'rejected', 'approved']) {
    await pressTab(t(`school:approvals.segments.${segment}`));
    await captureState(`approvals-${segment}`);
  }
  await pressButton('8-A');
  await tour.pressRadio(`: ${t('school:marks.excused')}`);
  await tour.captureScreen('lesson-correction');
});

defineTour('school', 'student and parent', async (tour) => {
  const { t, pressTab, captureQueryScreen } = tour;
  await tour.openApp('student');
  await captureQueryScreen('homework', () => pressTab(t('tabs.school')));
  await captureQueryScreen('topics', () => pressTab(t('school:segments.topics')));
  await tour.openApp('parent');
  await captureQueryScreen('absences', () => pressTab(t('tabs.school')));
  await pressTab(t('school:segments.homework'));
  await tour.captureState('homework-parent');
});

defineTour('school', 'empty states', async (tour) => {
  const { t, pressTab, captureState } = tour;
  await tour.backend.pools.ownerDb.execute(sql`truncate lessons, schedule_slots cascade`);
  await tour.openApp('teacher');
  await tour.findText(t('school:teacherHome.emptyTitle')).waitFor();
  await captureState('teacher-home-empty');
  await pressTab(t('tabs.schedule'));
  await captureState('week-empty');
  await tour.openApp('admin');
  await pressTab(t('tabs.approvals'));
  await captureState('approvals-empty');
  await tour.openApp('student');
  await pressTab(t('tabs.school'));
  for (const segment of ['absences', 'topics', 'homework']) {
    await pressTab(t(`school:segments.${segment}`));
    await captureState(`${segment}-empty`);
  }
});
