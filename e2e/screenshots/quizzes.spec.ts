import { questions } from '../../apps/server/src/db/schema/questions';
import { quizzes } from '../../apps/server/src/db/schema/quizzes';
import { defineTour } from '../support/defineTour';

defineTour('quizzes', 'question bank', async (tour) => {
  const { t, pressButton, pressRadio, captureState } = tour;
  await tour.openApp('teacher');
  await tour.captureQueryScreen('bank', () => tour.pressTab(t('tabs.questions')));
  await pressButton(t('quizzes:question.edit'));
  await tour.captureScreen('question-form');
  await pressButton(t('quizzes:question.delete'));
  await captureState('question-delete-sheet');
  await pressButton(t('cancel'));
  await pressButton(t('back'));

  await pressButton(t('quizzes:bank.allSubjects'));
  await pressRadio(/LGS/);
  await tour.findText('Gamze Işıklı').waitFor();
  await captureState('bank-filtered');
  await tour.fillField(t('search'), 'logaritma');
  await tour.findText(t('quizzes:bank.noMatchTitle')).waitFor();
  await captureState('bank-no-match');
  await pressButton(t('quizzes:question.create'));
  await pressButton(t('quizzes:question.saveAndAdd'));
  await tour.captureScreen('question-form-invalid');
});

defineTour('quizzes', 'builder', async (tour) => {
  const { t, pressButton, pressCheckbox, captureState, captureScreen } = tour;
  await tour.openApp('teacher');
  await tour.captureQueryScreen('list', () => tour.pressTab(t('tabs.quizzes')));
  await tour.captureQueryScreen('builder-questions', () => pressButton(t('quizzes:create')));
  await pressCheckbox('72 sayısının');
  await pressCheckbox('iki vapur');
  await captureState('builder-selection');
  await pressButton(t('quizzes:builder.continue'));
  await pressButton(t('quizzes:builder.showPreview'));
  await captureState('builder-invalid');
  await tour.fillField(t('quizzes:builder.title'), 'EBOB ve EKOK Problemleri Hafta Sonu Testi');
  await pressCheckbox('8-A');
  await pressButton(t('quizzes:builder.selectStudents', { className: '8-B' }));
  await tour.findControl('button', t('done')).waitFor();
  await pressCheckbox(/./);
  await captureState('builder-student-sheet');
  await pressButton(t('done'));
  await tour.findControl('checkbox', '8-A').waitFor();
  await captureScreen('builder-assignment');
  await pressButton(t('quizzes:builder.showPreview'));
  await captureScreen('builder-preview');
});

defineTour('quizzes', 'results', async (tour) => {
  const { t, pressButton, pressTab, captureState } = tour;
  await tour.openApp('teacher');
  await pressTab(t('tabs.quizzes'));
  await tour.findText('Olasılık Mini Test').waitFor();
  await tour.captureQueryScreen('results', () => pressButton('Kareköklü İfadeler Tekrar Testi'));
  await pressTab(t('quizzes:results.segments.scores'));
  await tour.captureScreen('results-scores');
  await pressButton(/8-A · No/);
  await captureState('results-student-sheet');
  await pressButton(t('close'));
  await pressTab(t('quizzes:results.segments.missing'));
  await captureState('results-missing');
  await pressButton(t('quizzes:results.extend'));
  await captureState('extend-sheet');
  await pressButton(t('close'));
  await pressButton(t('back'));

  await pressTab(t('quizzes:status.upcoming'));
  await pressButton('Cebirsel İfadeler ve Denklemler');
  await tour.findControl('button', t('quizzes:edit')).waitFor();
  await captureState('results-upcoming');
  await pressButton(t('quizzes:edit'));
  await pressTab(t('quizzes:builder.steps.assignment'));
  await captureState('builder-edit');
  await pressButton(t('quizzes:builder.showPreview'));
  await pressButton(t('quizzes:builder.removeQuestion', { number: 1 }));
  await pressButton(t('save'));
  await tour.findControl('button', t('quizzes:edit')).waitFor();
  await tour.findText(t('questionCount', { count: 5 })).waitFor();
  await pressButton(t('quizzes:results.delete'));
  await captureState('delete-sheet');
});

defineTour('quizzes', 'taking', async (tour) => {
  const { t, pressButton, captureState, captureScreen } = tour;
  await tour.openApp('student');
  await tour.findText(t('quizzes:pending')).waitFor();
  await tour.captureQueryScreen('student-list', () => pressButton(t('quizzes:pending')));
  await tour.captureQueryScreen('take', () => pressButton(t('quizzes:assigned.start')));
  await tour.pressRadio('C) 56');
  await captureScreen('take-answered');
  await pressButton(t('quizzes:take.next'));
  await pressButton(t('quizzes:take.overview'));
  await captureState('overview-sheet');
  await pressButton(t('quizzes:take.finish'));
  await tour.findText(t('quizzes:take.confirmTitle')).waitFor();
  await captureState('submit-sheet');
  await tour.setOffline(true);
  await pressButton(t('quizzes:take.submit'));
  await tour.findControl('button', t('quizzes:take.overview')).waitFor();
  await captureState('submit-offline');
  await tour.setOffline(false);
  await tour.findText(t('offline')).waitFor({ state: 'hidden' });
  await tour.findText(t('refreshFailed')).waitFor({ state: 'hidden' });
  await pressButton(t('quizzes:take.finish'));
  await pressButton(t('quizzes:take.submit'));
  await tour.findText(t('quizzes:outcome.score')).waitFor();
  await captureScreen('submitted');
  await pressButton(t('back'));

  const titlesByState = {
    'take-upcoming': 'Cebirsel İfadeler ve Denklemler',
    review: 'Üslü İfadeler Tekrar Testi',
    missed: 'Veri Analizi Mini Test',
  };
  for (const [stateName, title] of Object.entries(titlesByState)) {
    await pressButton(title);
    await tour.findControl('heading', title).waitFor();
    await captureScreen(stateName);
    await pressButton(t('back'));
  }
});

defineTour('quizzes', 'empty states', async (tour) => {
  const { t, captureState } = tour;
  await tour.backend.pools.ownerDb.delete(quizzes);
  await tour.backend.pools.ownerDb.delete(questions);
  await tour.openApp('teacher');
  await tour.pressTab(t('tabs.questions'));
  await captureState('bank-empty');
  await tour.pressTab(t('tabs.quizzes'));
  await captureState('list-empty');
  await tour.openApp('student');
  await tour.pressButton(t('quizzes:pending'));
  await captureState('student-list-empty');
});
