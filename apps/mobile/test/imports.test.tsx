import { screen } from '@testing-library/react-native';
import { examRoutes } from '@netrota/core/api/exams';
import { rosterImportRoutes } from '@netrota/core/api/importRoster';
import { resultImportRoutes } from '@netrota/core/api/imports';
import { createInMemoryServer } from './support/inMemoryServer';
import { ADMIN, createId } from './support/profiles';
import { fillField, pressButton, pressControl, renderScreen } from './support/renderApp';
import { createPage } from './support/resultFixtures';

const { importResults } = resultImportRoutes;
const STUDENT = { id: createId(10), fullName: 'Ada Kaya', studentNumber: '104', className: '8-A' };
const EXAM = {
  id: createId(1),
  title: 'Exam 1',
  type: 'LGS',
  publisher: '',
  date: '2027-01-03',
  published: false,
  ranksPublished: false,
  resultCount: 1,
  averageNet: null,
  sections: [{ subjectId: 'lgs_math', questionCount: 20, averageNet: null }],
};
const ROW = {
  lineNumber: 2,
  student: STUDENT,
  totalNet: 14,
  previousTotalNet: null,
  changedSubjects: [],
  droppedTopics: [],
};

function createTable(fields = ['name', 'lgs_math.correct', 'lgs_math.wrong']) {
  const columns = fields.map((_, index) => ({ label: `Header ${index + 1}`, sample: '' }));
  return {
    sheetName: null,
    sheetNames: [],
    rowCount: 1,
    columns,
    mapping: { fields, omittedSubjectIds: [] },
  };
}

function createServer(outcome = {}) {
  const server = createInMemoryServer(ADMIN);
  server.setResponse(examRoutes.listExams, createPage([EXAM]));
  server.setResponse(examRoutes.getExam, EXAM);
  server.setResponse(examRoutes.listParticipants, createPage([]));
  server.setResponse(importResults, {
    table: createTable(),
    importedCount: 1,
    emptyCount: 0,
    errors: [],
    rows: [ROW],
    assignableStudents: [],
    ...outcome,
  });
  return server;
}

async function pickFile(server, { screenName = 'ResultImport', sizeBytes = 100 } = {}) {
  const app = await renderScreen(server, screenName, { examId: EXAM.id });
  app.services.filePicker.pickFile.mockResolvedValue({
    name: 'results.csv',
    sizeBytes,
    appendToForm: jest.fn(),
  });
  await pressButton('Choose file');
  return app;
}

async function openPreview(outcome = {}) {
  const server = createServer(outcome);
  await pickFile(server);
  await pressButton('Continue to preview');
  return server;
}

test('asks for the exam when none is given', async () => {
  await renderScreen(createServer(), 'ResultImport', {});
  await pressButton(/Exam 1/);
  expect(await screen.findByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});

test('continues to the file step after a new exam is saved', async () => {
  const server = createServer();
  server.setResponse(examRoutes.createExam, { id: EXAM.id });
  await renderScreen(server, 'ResultImport', {});
  await pressButton('Add exam');
  await fillField('Title', 'Exam 1');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
});

test('says how to convert an .xls file', async () => {
  const server = createServer();
  server.setError(importResults, 'legacy_workbook');
  await pickFile(server);
  expect(await screen.findByText(/use “Save As” to make an .xlsx/)).toBeOnTheScreen();
});

test('refuses a file above 10 MB on the phone', async () => {
  await pickFile(createServer(), { sizeBytes: 11_000_000 });
  expect(await screen.findByText(/The file is too large/)).toBeOnTheScreen();
});

test('an unknown column blocks the preview', async () => {
  await pickFile(createServer({ table: createTable(['name', 'lgs_math.correct', 'lgs_math.wrong', null]) }));
  expect(await screen.findByRole('button', { name: 'Continue to preview' })).toBeDisabled();
});

test('sends the field that the admin chose for a column', async () => {
  const server = createServer({ table: createTable(['ignored', 'lgs_math.correct', 'lgs_math.wrong']) });
  await pickFile(server);
  await pressButton(/Header 1/);
  await pressControl('radio', 'Student number');
  await pressButton('Continue to preview');
  expect(server.getRequests(importResults)[1].body.mapping.fields[0]).toBe('studentNumber');
});

test('explains a count mismatch', async () => {
  const details = { subjectId: 'lgs_math', correct: 15, wrong: 3, blank: 5, questionCount: 20 };
  await openPreview({ errors: [{ lineNumber: 3, code: 'count_mismatch', studentLabel: '201', details }] });
  expect(await screen.findByText('Mathematics: 15 + 3 + 5 = 23, should be 20')).toBeOnTheScreen();
});

test('imports an unmatched row for the chosen student', async () => {
  const error = {
    lineNumber: 5,
    code: 'student_not_found',
    studentLabel: '418',
    details: {},
    suggestedStudentIds: [STUDENT.id],
  };
  const server = await openPreview({ errors: [error], assignableStudents: [STUDENT] });
  await pressButton(/Choose student/);
  await pressControl('radio', /Ada Kaya/);
  await pressButton('Import 1 result');
  expect(server.getRequests(importResults).at(-1)).toMatchObject({
    query: { dryRun: false },
    body: { assignments: [{ lineNumber: 5, studentId: STUDENT.id }] },
  });
});

test('shows replaced counts beside the new ones', async () => {
  const change = {
    subjectId: 'lgs_math',
    previous: { correct: 9, wrong: 3, blank: 8 },
    next: { correct: 15, wrong: 3, blank: 2 },
  };
  await openPreview({ rows: [{ ...ROW, previousTotalNet: 8, changedSubjects: [change] }] });
  expect(await screen.findByLabelText('Mathematics: from 9C 3W 8B to 15C 3W 2B')).toBeOnTheScreen();
});

test("ends on the exam's overview, ready to publish", async () => {
  await openPreview();
  await pressButton('Import 1 result');
  expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
});

test('keeps the preview when the import fails', async () => {
  const server = await openPreview();
  server.setConnection('unreachable');
  await pressButton('Import 1 result');
  await screen.findByText(/Connection needed/);
  expect(screen.getByText('Ada Kaya')).toBeOnTheScreen();
});

test("sends a new class's corrected grade", async () => {
  const server = createServer();
  server.setResponse(rosterImportRoutes.importRoster, {
    table: createTable(['name']),
    importedCount: 0,
    errors: [],
    rows: [],
    newClasses: [{ name: 'Stars', gradeLevel: 8, examTrack: 'LGS' }],
    newStudentCount: 0,
    newParentCount: 0,
  });
  await pickFile(server, { screenName: 'RosterImport' });
  await pressButton('Continue to preview');
  await pressButton(/Stars/);
  await pressControl('radio', 'Graduates');
  await pressButton('Apply');
  expect(server.getRequests(rosterImportRoutes.importRoster)[1].body.classes).toEqual([
    { name: 'Stars', gradeLevel: 13, examTrack: 'YKS' },
  ]);
});

test("shares an exam's results as a workbook", async () => {
  const server = createServer();
  server.setResponse(resultImportRoutes.exportResults, new ArrayBuffer(8));
  const { services } = await renderScreen(server, 'ExamOverview', { examId: EXAM.id });
  await pressButton(/Share as Excel/);
  expect(services.shareSheet.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'exam-1-results.xlsx' }),
  );
});
