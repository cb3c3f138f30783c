import { readFile, writeFile } from 'node:fs/promises';
import { defineTour } from '../support/defineTour';
import { test } from '../support/fixtures';

const SCORED_EXAM = 'LGS Genel Deneme 8';
const DRAFT_EXAM = 'TYT Genel Deneme 9';

defineTour('answerKeys', 'correction', async (tour) => {
  const { t, pressButton, pressTab, captureState, captureScreen } = tour;
  await tour.openApp('admin');
  await pressTab(t('tabs.exams'));
  await pressButton(SCORED_EXAM);
  await tour.findText(t('answerKeys:analysis.title')).waitFor();
  await captureScreen('exam-actions');
  await tour.captureQueryScreen('editor', () => pressButton(t('answerKeys:title')));
  await pressTab(t('answerKeys:editor.tabs.topics'));
  await captureScreen('editor-topics');
  await pressButton(/^1\s/);
  await captureState('topic-sheet');
  await pressButton(t('close'));
  await pressTab(t('answerKeys:editor.tabs.booklets'));
  await captureScreen('editor-booklets');
  await pressTab(t('answerKeys:editor.tabs.cancellations'));
  await pressButton(/^2\s/);
  await captureState('cancellation-sheet');
  await tour.pressRadio(t('answerKeys:cancellations.dropped'));
  await tour.findControl('button', t('answerKeys:saveKey')).waitFor();
  await captureState('editor-cancellations');
  await pressButton(t('answerKeys:saveKey'));
  await tour.findControl('button', t('answerKeys:rescoring.confirm')).waitFor();
  await captureScreen('rescoring');
  await pressButton(t('answerKeys:rescoring.confirm'));
  await pressButton(t('answerKeys:analysis.title'));
  await tour.findText(t('answerKeys:analysis.hardestFirst')).waitFor();
  await captureState('analysis-cancelled');
});

defineTour('answerKeys', 'key import', async (tour) => {
  const { t, pressButton, captureState, captureScreen } = tour;
  await tour.openApp('admin');
  await tour.pressTab(t('tabs.exams'));
  await pressButton(DRAFT_EXAM);
  await pressButton(t('answerKeys:title'));
  await tour.fillField(t('answerKeys:editor.answerText'), 'AEC');
  await pressButton(t('answerKeys:saveKey'));
  await captureScreen('editor-incomplete');
  await pressButton(t('answerKeys:editor.import'));
  await pressButton(t('discard.confirm'));
  await tour.findControl('button', t('imports:file.pick')).waitFor();
  await captureScreen('import-file');

  const topicNames = [
    'Tarih Bilimi ve Zaman',
    'İlk Türk Devletleri',
    'Kurtuluş Savaşı Cepheleri',
    'Osmanlı Kültürü',
    '',
  ];
  const rows = topicNames.map((topicName, index) => `Tarih;${index + 1};${5 - index};C;${topicName}`);
  const filePath = test.info().outputPath('tyt-9-cevap-anahtari.csv');
  await writeFile(
    filePath,
    ['DERS;SORU NO;B KARŞILIĞI;CEVAP;KONU', ...rows, 'Fizik;1;;A', 'Fizik;2;;F'].join('\n'),
  );
  await tour.pickSampleFile(t('imports:file.pick'), filePath);
  await tour.findText(t('answerKeys:import.changeFile')).waitFor();
  await captureState('import-errors');
  await tour.pressTab(t('answerKeys:import.tabs.sections'));
  await captureState('import-sections');
  await tour.pressTab(t('answerKeys:import.tabs.topics'));
  await captureScreen('import-topics');
  await pressButton(topicNames[0]);
  await captureState('import-topic-sheet');
  await pressButton(t('close'));
  await pressButton(t('answerKeys:saveKey'));
  await tour.findControl('radio', '5/5').waitFor();
});

defineTour('answerKeys', 'optical import', async (tour) => {
  const { t, pressButton, captureState, captureScreen } = tour;
  const content = await readFile(new URL('../../dev/samples/lgs-optical-7108.txt', import.meta.url));
  // Erases the first sheet's booklet letter.
  content.write(' ', 50);
  const filePath = test.info().outputPath('optik.dat');
  await writeFile(filePath, content);
  await tour.openApp('admin');
  await pressButton(t('imports:results.title'));
  await pressButton(SCORED_EXAM);
  await tour.pickSampleFile(t('imports:file.pick'), filePath);
  await tour.findText('Form 7108').waitFor();
  await captureScreen('layout-step');

  await pressButton(t('answerKeys:layout.add'));
  await tour.fillField(t('answerKeys:layout.start'), '11');
  await captureState('layout-overlap');
  await tour.pressRadio(t('answerKeys:layout.fields.fullName'));
  await tour.fillField(t('answerKeys:layout.start'), '16');
  await tour.fillField(t('answerKeys:layout.length'), '10');
  await captureScreen('layout-editor');
  await tour.fillField(t('answerKeys:layout.name'), 'Kurum formu');
  await pressButton(new RegExp(`^${t('save')}$`));
  await tour.findControl('radio', 'Kurum formu').waitFor();
  await pressButton(t('imports:columns.confirm'));
  await tour.findText(t('answerKeys:errors.optical_layout_mismatch')).waitFor();
  await captureState('layout-mismatch');

  await tour.pressRadio('Form 7108');
  await pressButton(t('imports:columns.confirm'));
  await tour.findText(t('imports:rowErrors.missing_booklet')).waitFor();
  await captureScreen('missing-booklet');
  await pressButton(/^A: /);
  await pressButton(t('imports:results.submit', { count: 9 }));
  await tour.findText(t('answerKeys:analysis.title')).waitFor();
});

defineTour('answerKeys', 'question analysis', async (tour) => {
  const { t, pressButton } = tour;
  await tour.openApp('admin');
  await tour.pressTab(t('tabs.exams'));
  await pressButton(SCORED_EXAM);
  await tour.findText(t('answerKeys:analysis.title')).waitFor();
  await tour.captureQueryScreen('analysis', () => pressButton(t('answerKeys:analysis.title')));
  await pressButton(t('back'));
  await pressButton(t('back'));
  await pressButton('TYT Genel Deneme 8');
  await pressButton(t('answerKeys:analysis.title'));
  await tour.findText(t('answerKeys:analysis.emptyTitle')).waitFor();
  await tour.captureState('analysis-empty');
});

defineTour('answerKeys', 'student answers', async (tour) => {
  const { t, pressButton } = tour;
  await tour.openApp('student');
  await tour.pressTab(t('tabs.exams'));
  await pressButton(SCORED_EXAM);
  await pressButton(/Türkçe|Turkish/);
  await tour.findText(t('answerKeys:answers.legend')).scrollIntoViewIfNeeded();
  await tour.captureScreen('student-answers');
});
