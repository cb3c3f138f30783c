import { defineTour } from '../support/defineTour';

defineTour('schedule', 'editor', async (tour) => {
  const { t, pressButton, pressTab, captureState } = tour;
  await tour.openApp('admin');
  await pressTab(t('tabs.people'));
  await pressTab(t('tabs.classes'));
  await pressButton('8-B');
  await tour.findControl('button', t('people:classes.schedule')).waitFor();
  await tour.captureQueryScreen('editor', () => pressButton(t('people:classes.schedule')));

  await pressButton(t('schedule:form.create'));
  await pressButton(t('save'));
  await captureState('form-invalid');
  await pressButton(t('back'));

  // Every class has a lesson in the third hour, so the science teacher is busy.
  await pressButton(new RegExp(`${t('schedule:hour', { hour: 3 })}.*Murat Erdem`));
  await tour.captureScreen('form');
  await pressButton(`${t('schedule:form.teacher')}:`);
  await tour.pressRadio('İlhan Özdemir');
  await pressButton(t('save'));
  await tour.findText(t('errors.teacher_clash')).waitFor();
  await captureState('form-clash');
  await pressButton(t('schedule:form.delete'));
  await captureState('delete-sheet');
});

defineTour('schedule', 'timetable', async (tour) => {
  await tour.openApp('student');
  await tour.pressTab(tour.t('tabs.school'));
  await tour.captureQueryScreen('timetable', () => tour.pressButton(tour.t('schedule:title')));
});
