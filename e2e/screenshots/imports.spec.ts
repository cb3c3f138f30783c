import { writeFile } from 'node:fs/promises';
import { defineTour } from '../support/defineTour';
import { test } from '../support/fixtures';

async function writeUpload(fileName: string, content: string) {
  const filePath = test.info().outputPath(fileName);
  await writeFile(filePath, content);
  return filePath;
}

defineTour('imports', 'results', async (tour) => {
  const { t, page, pressButton, captureState, captureScreen } = tour;
  const pickFile = (fileName: string) => tour.pickSampleFile(t('imports:file.pick'), fileName);
  const waitForColumns = () => tour.findText(t('imports:columns.confirm')).waitFor();
  await tour.openApp('admin');
  await tour.findControl('button', t('imports:results.title')).waitFor();
  await tour.captureQueryScreen('exam-chooser', () => pressButton(t('imports:results.title')));
  await pressButton('LGS Genel Deneme 8');
  await captureScreen('file');

  await pickFile(await writeUpload('sonuc.pdf', '%PDF-1.7'));
  await tour.findText(t('imports:errors.pdf_file')).waitFor();
  await captureState('file-refused');

  await page.route(
    '**/result-imports*',
    async (route) => {
      await captureState('file-uploading');
      await route.continue();
    },
    { times: 1 },
  );
  const header =
    'No;Ad Soyad;Türkçe D;Türkçe Y;Tarih D;Tarih Y;Din D;Din Y;Almanca D;Almanca Y;Mat D;Mat Y;Fen D;Fen Y';
  await pickFile(
    await writeUpload(
      'pusula-yayinlari-lgs-genel-deneme-kurum-listesi.csv',
      `${header}\n164;Deniz İnce${';7;2'.repeat(6)}`,
    ),
  );
  await waitForColumns();
  await captureScreen('columns-unresolved');
  await pressButton('Almanca D');
  await captureState('field-sheet');
  await pressButton(t('close'));

  await tour.pressTab(t('imports:steps.file'));
  await pickFile('lgs-template-invalid-rows.csv');
  await waitForColumns();
  await captureScreen('columns');
  await pressButton(t('imports:columns.confirm'));
  await captureScreen('preview-errors');
  await pressButton(t('imports:preview.assignStudent'));
  await captureState('student-sheet');
  await tour.pressRadio('Ada Taş');
  await tour.findText(t('imports:results.submit', { count: 7 })).waitFor();
  await pressButton(t('imports:preview.showRows'));
  await captureScreen('preview-changes');
  await pressButton(t('imports:results.submit', { count: 7 }));
  await tour.findText(t('imports:export.title')).waitFor();
  await captureState('imported');
});

defineTour('imports', 'roster', async (tour) => {
  const { t, pressButton, captureState, captureScreen } = tour;
  await tour.openApp('emptyAdmin');
  await tour.pressTab(t('tabs.people'));
  await pressButton(t('people:importRoster'));
  await captureScreen('roster-file');
  await tour.pickSampleFile(t('imports:file.pick'), 'roster.csv');
  await pressButton(t('imports:columns.confirm'));
  await captureScreen('roster-preview');
  await pressButton('Mezun-A');
  await captureState('roster-class-sheet');
  await pressButton(t('close'));
  await tour.findText('Çağla Demir').scrollIntoViewIfNeeded();
  await captureState('roster-rows');
});

defineTour('imports', 'report cards', async (tour) => {
  const { t, pressButton, captureScreen } = tour;
  await tour.openApp('admin');
  await tour.pressTab(t('tabs.institution'));
  await pressButton(t('imports:reportCards.title'));
  await captureScreen('term-chooser');
  await pressButton(t('imports:reportCards.currentTerm'));
  await tour.pickSampleFile(t('imports:file.pick'), 'report-cards.csv');
  await pressButton(t('imports:columns.confirm'));
  await captureScreen('report-card-preview');
});
