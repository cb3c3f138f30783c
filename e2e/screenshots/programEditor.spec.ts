import { sql } from 'drizzle-orm';
import { defineTour } from '../support/defineTour';

defineTour('program', 'editor', async (tour) => {
  const { t, page, pressButton, captureState, captureScreen } = tour;
  const waitForSheetToClose = () => page.getByRole('dialog').waitFor({ state: 'detached' });
  await tour.openApp('guidanceTeacher');
  await tour.pressTab(t('tabs.classes'));
  await pressButton('8-A');
  await tour.pressTab(t('analytics:class.segments.students'));
  await pressButton('Deniz İnce');
  await pressButton(new RegExp(`^${t('tabs.program')} `));
  await captureScreen('staff-week');
  await pressButton(t('program:editor.open'));
  await captureScreen('editor');
  await pressButton(t('back'));
  await pressButton(t('nextWeek'));
  await captureState('staff-week-empty');
  await pressButton(t('program:editor.open'));
  await captureState('editor-empty');

  await pressButton(t('program:editor.addTask'));
  await captureState('editor-topic-sheet');
  await tour.pressRadio(/\d net/);
  await captureScreen('editor-task-sheet');
  await tour.fillField(t('program:editor.note'), 'Fasikül 3, s. 42–47');
  await pressButton(t('close'));
  await tour.findText(t('program:editor.discardWarning')).waitFor();
  await captureState('editor-task-sheet-unsaved');
  await pressButton(new RegExp(`^${t('program:editor.add')}$`));
  await waitForSheetToClose();
  await pressButton(t('program:lastWeek.title'));
  await captureState('editor-last-week-sheet');
  await pressButton(t('close'));
  await waitForSheetToClose();
  await pressButton(t('program:suggestion.open'));
  await captureState('editor-suggestion-sheet');
  await pressButton(t('program:suggestion.submit'));
  await waitForSheetToClose();
  await pressButton(t('program:copy.title'));
  await pressButton(t('program:copy.selectWithoutProgram'));
  await captureState('editor-copy-sheet');
  await pressButton(t('done'));
  await waitForSheetToClose();
  await captureState('editor-draft');

  await tour.backend.pools.ownerDb.execute(sql`
    insert into study_programs (institution_id, student_id, week_start)
    select institution_id, student_id, max(week_start) + 7 from study_programs group by 1, 2`);
  await pressButton(/kaydet|Save/);
  await tour.findText(t('program:conflict.title')).waitFor();
  await captureState('editor-conflict-sheet');
  await pressButton(t('program:conflict.overwrite'));
  await tour.findText(t('program:week.author', { name: '' })).waitFor();
  await captureState('editor-saved');
});
