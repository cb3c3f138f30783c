import { screen } from '@testing-library/react-native';
import { examRoutes } from '@netrota/core/api/exams';
import { resultRoutes } from '@netrota/core/api/results';
import { createInMemoryServer } from './support/inMemoryServer';
import { ADMIN, createId } from './support/profiles';
import { fillField, pressButton, pressControl, renderScreen } from './support/renderApp';
import { createPage, createResult } from './support/resultFixtures';

const EXAM = {
  id: createId(1),
  title: 'Exam 1',
  type: 'LGS',
  publisher: '',
  date: '2027-01-03',
  published: false,
  ranksPublished: false,
  resultCount: 0,
  averageNet: null,
  sections: [{ subjectId: 'lgs_math', questionCount: 20, averageNet: null }],
};

function createServer() {
  const server = createInMemoryServer(ADMIN);
  const participants = ['Ada Kaya', 'Berk Çelik'].map((fullName, index) => ({
    studentId: createId(10 + index),
    fullName,
    studentNumber: null,
    className: '8-A',
    studyField: null,
    totalNet: null,
    isPartial: null,
  }));
  server.setResponse(examRoutes.listParticipants, createPage(participants));
  server.setResponse(examRoutes.saveResult);
  return server;
}

async function enterMathCounts(blank = '') {
  const server = createServer();
  await renderScreen(server, 'ResultEntry', { exam: EXAM });
  await fillField('Mathematics: Correct', '15');
  await fillField('Mathematics: Wrong', '3');
  await fillField('Mathematics: Blank', blank);
  return server;
}

describe('manual entry', () => {
  test('shows the subject net and the total while typing', async () => {
    await enterMathCounts();
    expect(screen.getAllByText('14.00')).toHaveLength(2);
  });

  test('derives the blank count', async () => {
    const server = await enterMathCounts();
    await pressButton('Save');
    expect(server.getRequests(examRoutes.saveResult)[0].body.subjects).toEqual([
      { subjectId: 'lgs_math', correct: 15, wrong: 3, blank: 2 },
    ]);
  });

  test('acceptance check 2: the form refuses an entry that does not add up', async () => {
    const server = await enterMathCounts('5');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Count mismatch: 15 + 3 + 5 must add up to 20.');
    expect(server.getRequests(examRoutes.saveResult)).toEqual([]);
  });

  test('continues with an empty form for the next student', async () => {
    await enterMathCounts();
    await pressButton('Save and next student');
    await screen.findByText('Berk Çelik');
    expect(screen.getByLabelText('Mathematics: Correct')).toHaveDisplayValue('');
  });

  test('asks before discarding typed counts', async () => {
    await enterMathCounts();
    await pressButton('Back');
    expect(await screen.findByText('Unsaved changes')).toBeOnTheScreen();
  });

  test('leaves the form once the discard is confirmed', async () => {
    await enterMathCounts();
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.queryByText('Enter result')).toBeNull();
  });

  test('deletes a stored result after a confirmation', async () => {
    const server = createServer();
    server.setResponse(resultRoutes.getResult, createResult(1));
    server.setResponse(examRoutes.deleteResult);
    await renderScreen(server, 'ResultEntry', { exam: EXAM });
    await pressButton('Delete result');
    await pressButton('Delete');
    expect(server.getRequests(examRoutes.deleteResult)).toMatchObject([
      { params: { studentId: createId(10) } },
    ]);
  });
});

test('the ranks switch shows its new value while it is being saved', async () => {
  const server = createServer();
  server.setResponse(examRoutes.getExam, EXAM);
  server.setResponse(examRoutes.updateExam, () => new Promise(() => {}));
  await renderScreen(server, 'ExamOverview', { examId: EXAM.id });
  await pressControl('switch', 'Publish ranks');
  expect(await screen.findByRole('switch', { name: 'Publish ranks', checked: true })).toBeOnTheScreen();
});

describe('exam form', () => {
  test("creates an exam with the chosen type's sections", async () => {
    const server = createServer();
    server.setResponse(examRoutes.createExam, { id: EXAM.id });
    await renderScreen(server, 'ExamForm', {});
    await pressControl('tab', 'TYT');
    await fillField('Title', 'Exam 1');
    await pressButton('Save');
    expect(server.getRequests(examRoutes.createExam)[0].body.sections[0]).toEqual({
      subjectId: 'tyt_turkish',
      questionCount: 40,
    });
  });

  test('says how many results a refused section edit would invalidate', async () => {
    const server = createServer();
    server.setError(examRoutes.updateExam, 'sections_in_use', { resultCount: 41 });
    await renderScreen(server, 'ExamForm', { exam: EXAM });
    await fillField('Mathematics question count', '19');
    await pressButton('Save');
    expect(await screen.findByText(/would invalidate stored results \(41\)/)).toBeOnTheScreen();
  });
});
