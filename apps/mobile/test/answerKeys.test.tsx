import { screen, waitFor } from '@testing-library/react-native';
import { answerKeyRoutes } from '@netrota/core/api/answerKeys';
import { answerSheetRoutes } from '@netrota/core/api/answerSheets';
import { examRoutes } from '@netrota/core/api/exams';
import { resultImportRoutes } from '@netrota/core/api/imports';
import { opticalLayoutRoutes } from '@netrota/core/api/opticalLayouts';
import { resultRoutes } from '@netrota/core/api/results';
import { FORM_7108 } from '@netrota/core/domain/opticalLayout';
import { createInMemoryServer } from './support/inMemoryServer';
import { ADMIN, createId } from './support/profiles';
import { fillField, pressButton, pressControl, renderScreen } from './support/renderApp';
import { createPage, createResult } from './support/resultFixtures';

const { saveKey, importKey } = answerKeyRoutes;
const { importResults } = resultImportRoutes;
const EXAM = {
  id: createId(1),
  title: 'Exam 1',
  type: 'LGS',
  publisher: '',
  date: '2027-01-03',
  published: true,
  ranksPublished: false,
  resultCount: 1,
  averageNet: null,
  sections: [{ subjectId: 'lgs_math', questionCount: 2, averageNet: null }],
};
const QUESTION = { number: 1, bookletBNumber: null, answer: 'A', topicId: null, cancellation: null };
const KEY = [
  { subjectId: 'lgs_math', hasAlternativeBlock: false, questions: [QUESTION, { ...QUESTION, number: 2 }] },
];
const NO_RESCORING = { changes: [], unmarkedCount: 0 };

function createServer(key = KEY) {
  const server = createInMemoryServer(ADMIN);
  server.setResponse(examRoutes.getExam, EXAM);
  server.setResponse(answerKeyRoutes.getKey, { sections: key });
  server.setResponse(saveKey, NO_RESCORING);
  server.setResponse(opticalLayoutRoutes.listLayouts, createPage([FORM_7108]));
  server.setResponse(opticalLayoutRoutes.saveLayout);
  return server;
}

async function pickFile(server, screenName: string, params: object) {
  const app = await renderScreen(server, screenName, params);
  app.services.filePicker.pickFile.mockResolvedValue({
    name: 'upload.txt',
    sizeBytes: 100,
    appendToForm: jest.fn(),
  });
  await pressButton('Choose file');
}

describe('the key editor', () => {
  async function saveQuestions(server) {
    await pressButton('Save the key');
    await screen.findByText('Answer key saved');
    return server.getRequests(saveKey).at(-1).body.sections[0].questions;
  }

  test('takes pasted answers with their numbers', async () => {
    const server = createServer([]);
    await renderScreen(server, 'AnswerKey', { examId: EXAM.id });
    await fillField('Type or paste the answers of booklet A', '1-c 2-D');
    expect(await saveQuestions(server)).toMatchObject([{ answer: 'C' }, { answer: 'D' }]);
  });

  test('leaves a gap for a Turkish letter among the typed answers', async () => {
    await renderScreen(createServer([]), 'AnswerKey', { examId: EXAM.id });
    await fillField('Type or paste the answers of booklet A', 'çD');
    expect(screen.getByRole('radio', { name: 'Question 2: D' })).toBeChecked();
  });

  test('names the question whose answer is missing', async () => {
    await renderScreen(createServer([]), 'AnswerKey', { examId: EXAM.id });
    await pressControl('radio', 'Question 1: B');
    await pressButton('Save the key');
    expect(screen.getByText('Mathematics: Question 2 has no answer.')).toBeOnTheScreen();
  });

  test('moves to the next question after a topic is chosen', async () => {
    const server = createServer();
    await renderScreen(server, 'AnswerKey', { examId: EXAM.id });
    await pressControl('tab', 'Topics');
    await pressButton('1');
    await pressControl('radio', /Exponent/);
    expect(await screen.findByRole('heading', { name: 'Question 2' })).toBeOnTheScreen();
  });

  test('shows who changes before it saves a correction', async () => {
    const server = createServer();
    const student = { id: createId(10), fullName: 'Ada Kaya', studentNumber: '104', className: '8-A' };
    const change = { student, totalNet: 2, previousTotalNet: 0.67, changedSubjects: [], droppedTopics: [] };
    server.setResponse(saveKey, { ...NO_RESCORING, changes: [change] });
    await renderScreen(server, 'AnswerKey', { examId: EXAM.id });
    await pressControl('radio', 'Question 1: B');
    await pressButton('Save the key');
    expect(await screen.findByText('Ada Kaya')).toBeOnTheScreen();
    expect(server.getRequests(saveKey)).toMatchObject([{ query: { dryRun: true } }]);
  });

  test('keeps the edits when the save is refused', async () => {
    const server = createServer();
    server.setError(saveKey, 'results_without_marks', { resultCount: 3 });
    await renderScreen(server, 'AnswerKey', { examId: EXAM.id });
    await pressControl('radio', 'Question 1: B');
    await pressButton('Save the key');
    await screen.findByText(/without an answer sheet \(3\)/);
    expect(screen.getByRole('radio', { name: 'Question 1: B' })).toBeChecked();
  });
});

test('a key import maps an unknown topic to its suggestion and adds one that has none', async () => {
  const server = createServer();
  const unknownTopics = [
    { subjectId: 'lgs_math', name: 'Üsler', suggestedTopicIds: ['lgs_math_exponents'] },
    { subjectId: 'lgs_math', name: 'Mantık', suggestedTopicIds: [] },
  ];
  server.setResponse(importKey, { ...NO_RESCORING, sections: KEY, problems: [], errors: [], unknownTopics });
  await pickFile(server, 'AnswerKeyImport', { exam: EXAM });
  await pressButton('Save the key');
  await screen.findByText('Answer key saved');
  expect(server.getRequests(importKey).at(-1).body.topicChoices).toMatchObject([
    { name: 'Üsler', topicId: 'lgs_math_exponents' },
    { name: 'Mantık', topicId: null },
  ]);
});

describe('an optical import', () => {
  async function pickOpticalFile({ key = KEY, errors = [] } = {}) {
    const server = createServer(key);
    const opticalFile = { lineCount: 1, sampleLines: ['  00104ADA KAYA'] };
    server.setResponse(importResults, {
      opticalFile,
      importedCount: 0,
      emptyCount: 0,
      errors,
      rows: [],
      assignableStudents: [],
    });
    await pickFile(server, 'ResultImport', { examId: EXAM.id });
    return server;
  }

  test('leads to the key editor when the exam has no key', async () => {
    await pickOpticalFile({ key: [] });
    await pressButton(/Complete the answer key/);
    expect(await screen.findByRole('button', { name: 'Save the key' })).toBeOnTheScreen();
  });

  test('sends the booklet that the admin chooses for a sheet without one', async () => {
    const error = {
      lineNumber: 1,
      code: 'missing_booklet',
      studentLabel: '104',
      details: { netA: 0, netB: 2 },
    };
    const server = await pickOpticalFile({ errors: [error] });
    await pressButton('Continue to preview');
    await pressButton('B: 2.00 net');
    await waitFor(() =>
      expect(server.getRequests(importResults).at(-1)).toMatchObject({
        query: { opticalLayout: '7108' },
        body: { booklets: [{ lineNumber: 1, booklet: 'B' }] },
      }),
    );
  });

  test('the layout editor shows what a new position reads from the sample line', async () => {
    await pickOpticalFile();
    await pressButton('Define a new form');
    await fillField('Start', '3');
    expect(screen.getByText('Reads: 00104')).toBeOnTheScreen();
  });

  test('the layout editor saves a position as a zero-based offset', async () => {
    const server = await pickOpticalFile();
    await pressButton('Define a new form');
    await fillField('Start', '41');
    await fillField('Form name', 'Scanner');
    await pressButton('Save');
    await screen.findByText('Saved');
    expect(server.getRequests(opticalLayoutRoutes.saveLayout)[0].body.fields.studentNumber).toEqual({
      offset: 40,
      length: 5,
    });
  });
});

test("the exam detail shows the student's answer beside the correct one", async () => {
  const server = createServer();
  const answers = [{ number: 1, mark: 'C', answer: 'A', outcome: 'wrong', cancellation: null }];
  server.setResponse(resultRoutes.getResult, createResult(1));
  server.setResponse(answerSheetRoutes.getAnswers, {
    sections: [{ subjectId: 'lgs_math', booklet: 'A', answers }],
  });
  await renderScreen(server, 'ExamDetail', { studentId: createId(10), examId: EXAM.id });
  await pressButton(/Mathematics/);
  expect(
    await screen.findByLabelText('Question 1 · Wrong · Marked: C · Correct answer: A'),
  ).toBeOnTheScreen();
});

test('the question analysis shows the percentage correct and the most chosen wrong option', async () => {
  const server = createServer();
  const questions = [
    { ...QUESTION, correct: 1, wrong: 3, blank: 0, optionCounts: [], topWrongOptions: ['C'] },
    { ...QUESTION, number: 2, correct: 4, wrong: 0, blank: 0, optionCounts: [], topWrongOptions: [] },
  ];
  server.setResponse(answerSheetRoutes.getQuestionAnalysis, {
    classes: [],
    sections: [{ subjectId: 'lgs_math', sheetCount: 4, questions }],
  });
  await renderScreen(server, 'QuestionAnalysis', { exam: EXAM });
  expect(await screen.findByText('25%')).toBeOnTheScreen();
  expect(screen.getByText('Most chosen wrong: C')).toBeOnTheScreen();
});
