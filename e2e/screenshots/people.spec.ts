import { defineTour } from '../support/defineTour';

defineTour('people', 'list and student', async (tour) => {
  const { t, pressButton, pressRadio, captureState, captureQueryScreen } = tour;
  await tour.openApp('admin');
  await captureQueryScreen('list', () => tour.pressTab(t('tabs.people')));
  await pressButton(t('people:list.filter'));
  await pressRadio(t('people:statuses.pending'));
  await pressRadio('12-A');
  await captureState('filter-sheet');
  await pressButton(t('done'));
  await pressRadio(t('people:roles.admin'));
  await tour.findText(t('noMatch')).waitFor();
  await captureState('no-match');
  await pressRadio(t('people:roles.student'));

  await captureQueryScreen('student', () => pressButton(`${t('roles.student')} · 12-A`));
  await pressButton(t('people:codes.invite.create'));
  await tour.findControl('button', t('people:codes.share')).waitFor();
  await tour.captureScreen('invite-code');
  await pressButton(t('people:links.parent.add'));
  await tour.findControl('button', t('roles.parent') + ' ·').waitFor();
  await captureState('parent-picker');
  await pressButton(t('close'));
  await pressButton(t('people:links.unlink'));
  await captureState('unlink-sheet');
  await pressButton(t('cancel'));
  await pressButton(t('people:deactivation.action'));
  await captureState('deactivate-sheet');
  await pressButton(t('people:deactivation.action'));
  await tour.findText(t('people:deactivation.notice')).scrollIntoViewIfNeeded();
  await tour.captureScreen('deactivated');
  await pressButton(t('people:editUser'));
  await tour.captureScreen('form-student');
  await tour.fillField(t('people:fields.studentNumber'), '164');
  await pressButton(t('save'));
  await tour.findText(t('people:errors.student_number_taken')).waitFor();
  await captureState('form-refused');
});

defineTour('people', 'classes and selection', async (tour) => {
  const { t, pressButton, captureState, captureScreen, captureQueryScreen } = tour;
  await tour.openApp('admin');
  await tour.pressTab(t('tabs.people'));
  await tour.pressRadio(t('people:roles.teacher'));
  await pressButton('Selin Aydın');
  await captureState('teacher');
  await pressButton(t('back'));
  await tour.pressTab(t('people:segments.classes'));
  await captureScreen('classes');
  await captureQueryScreen('class', () => pressButton('8-A'));
  await pressButton(t('people:classes.edit'));
  await tour.findControl('button', `${t('people:classes.teachers')}: Gamze`).waitFor();
  await captureScreen('class-form');
  await pressButton(t('back'));
  await captureQueryScreen('selection', () => pressButton(`: ${t('people:classes.select')}`));
  await pressButton(t('people:selection.selectAll'));
  await pressButton(t('people:selection.move'));
  await captureState('move-sheet');
});

defineTour('people', 'invites', async (tour) => {
  const { t, pressButton, captureState, captureQueryScreen } = tour;
  await tour.openApp('admin');
  await tour.pressTab(t('tabs.people'));
  await pressButton(t('people:list.pendingNotice', { count: '' }));
  await tour.captureScreen('invites');
  await pressButton(t('people:invites.mailAll'));
  await captureState('mail-all-sheet');
  await pressButton(t('cancel'));
  await captureQueryScreen('invite-step', () => pressButton(t('people:invites.shareInTurn')));
});

defineTour('people', 'new institution', async (tour) => {
  const { t, pressButton, pressTab, captureState } = tour;
  await tour.openApp('emptyAdmin');
  await pressTab(t('tabs.people'));
  await captureState('list-empty');
  await pressTab(t('people:segments.classes'));
  await captureState('classes-empty');
  await pressButton(t('people:classes.add'));
  await tour.fillField(t('people:classes.name'), '8-A Hafta Sonu Yoğunlaştırılmış Grup');
  await pressButton(t('save'));
  await tour.findText(t('people:classes.noStudents')).waitFor();
  await captureState('class-empty');
  await pressButton(t('people:classes.addStudent'));
  await pressTab(t('people:roles.parent'));
  await tour.fillField(t('people:fields.email'), 'veli@');
  await pressButton(t('save'));
  await captureState('form-invalid');
});
