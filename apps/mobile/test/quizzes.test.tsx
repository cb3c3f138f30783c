import { act, screen } from '@testing-library/react-native';
import { questionRoutes } from '@netrota/core/api/quizQuestions';
import { quizRoutes } from '@netrota/core/api/quizzes';
import { navigationRef } from '../src/navigation/routes';
import { createInMemoryServer } from './support/inMemoryServer';
import { createId, STUDENT, TEACHER } from './support/profiles';
import { advanceTime, fillField, pressButton, pressControl, renderScreen } from './support/renderApp';
import { createPage } from './support/resultFixtures';

const TOPIC = { subjectId: 'lgs_math', topicId: 'lgs_math_square_roots' };
const QUESTIONS = [
  { id: createId(1), subjectId: 'lgs_math', stem: '√49 = ?', options: ['6', '7', '8'] },
  { id: createId(2), subjectId: 'lgs_math', stem: '√81 = ?', options: ['9', '10'] },
];
const BANK_QUESTIONS = QUESTIONS.map((question) => ({
  ...question,
  ...TOPIC,
  topicName: 'Kareköklü İfadeler',
  correctIndex: 1,
  authorId: TEACHER.id,
  authorName: TEACHER.fullName,
}));
/** By the server's clock, one minute remains. */
const QUIZ = {
  id: createId(10),
  title: 'Roots',
  subjectId: 'lgs_math',
  questionCount: 2,
  opensAt: '2027-01-08T08:00:00Z',
  serverTime: '2027-01-08T09:00:00Z',
  dueAt: '2027-01-08T09:01:00Z',
  status: 'open',
  questions: QUESTIONS,
  attempt: null,
};
const ATTEMPT = { answers: [1, null], correctCount: 1, score: 50, submittedAt: '2027-01-08T09:00:00Z' };

describe('taking a quiz', () => {
  async function openQuiz(quiz: object = QUIZ) {
    const server = createInMemoryServer(STUDENT);
    server.setResponse(quizRoutes.getQuiz, quiz);
    server.setResponse(quizRoutes.submitAttempt, ATTEMPT);
    const app = await renderScreen(server, 'QuizTake', { quizId: QUIZ.id });
    await screen.findByText('Roots');
    return { server, app };
  }

  async function finishWithOneAnswer() {
    await pressControl('radio', 'B) 7');
    await pressButton('Next');
    await pressButton('Finish quiz');
  }

  test('confirms the unanswered count before submitting', async () => {
    await openQuiz();
    await finishWithOneAnswer();
    expect(await screen.findByText(/^1 question is unanswered/)).toBeOnTheScreen();
  });

  test('submits null for an unanswered question', async () => {
    const { server } = await openQuiz();
    await finishWithOneAnswer();
    await pressButton('Submit');
    expect(server.getRequests(quizRoutes.submitAttempt)[0].body).toEqual({ answers: [1, null] });
  });

  test('a retry after a lost response shows the stored score', async () => {
    const { server } = await openQuiz();
    server.setError(quizRoutes.submitAttempt, 'already_submitted', ATTEMPT);
    await finishWithOneAnswer();
    await pressButton('Submit');
    expect(await screen.findByText('50')).toBeOnTheScreen();
  });

  test('acceptance check 8: a submission after the due time shows "Deadline passed"', async () => {
    const { server } = await openQuiz();
    server.setError(quizRoutes.submitAttempt, 'deadline_passed');
    await finishWithOneAnswer();
    await pressButton('Submit');
    expect(await screen.findByText(/^Deadline passed/)).toBeOnTheScreen();
  });

  test('an offline submission says that it needs a connection and that the answers are kept', async () => {
    const { app } = await openQuiz();
    await finishWithOneAnswer();
    await app.setOnline(false);
    await pressButton('Submit');
    expect(await screen.findByText(/^Connection needed.*Your answers are saved/)).toBeOnTheScreen();
  });

  test('an answer survives a restart', async () => {
    const { app } = await openQuiz();
    await pressControl('radio', 'B) 7');
    await app.restartApp();
    await act(async () => navigationRef.navigate('QuizTake', { quizId: QUIZ.id }));
    expect(await screen.findByRole('radio', { name: 'B) 7' })).toBeChecked();
  });

  test("a phone whose clock is past the due time can answer until the server's due time", async () => {
    jest.setSystemTime(new Date('2027-02-01T09:00:00Z'));
    await openQuiz();
    expect(screen.getByRole('radio', { name: 'B) 7' })).toBeEnabled();
  });

  test("an offline phone whose clock is behind locks the answers at the server's due time", async () => {
    jest.setSystemTime(new Date('2026-12-01T09:00:00Z'));
    const { app } = await openQuiz({ ...QUIZ, serverTime: '2027-01-08T09:00:57Z' });
    await app.setOnline(false);
    await advanceTime(4000);
    expect(screen.getByRole('radio', { name: 'B) 7' })).toBeDisabled();
  });

  test('loads the correct answers at the due time', async () => {
    const { server } = await openQuiz({ ...QUIZ, serverTime: '2027-01-08T09:00:57Z', attempt: ATTEMPT });
    server.setResponse(quizRoutes.getQuiz, {
      ...QUIZ,
      serverTime: QUIZ.dueAt,
      status: 'closed',
      questions: BANK_QUESTIONS,
      attempt: ATTEMPT,
    });
    await advanceTime(4000);
    expect(await screen.findByText('Correct')).toBeOnTheScreen();
  });
});

function createTeacherServer() {
  const server = createInMemoryServer(TEACHER);
  const students = [{ id: STUDENT.id, fullName: STUDENT.fullName, studentNumber: null }];
  server.setResponse(
    quizRoutes.listAssignableClasses,
    createPage([{ id: STUDENT.classId, name: '8-A', students }]),
  );
  server.setResponse(quizRoutes.createQuiz, ({ body }) => ({ id: body.id }));
  server.setResponse(questionRoutes.listQuestions, createPage(BANK_QUESTIONS));
  server.setResponse(questionRoutes.createQuestion, ({ body }) => ({ id: body.id }));
  server.setResponse(questionRoutes.updateQuestion);
  return server;
}

async function fillQuestionForm() {
  await fillField('Question text', '√4 = ?');
  for (const [index, letter] of ['A', 'B', 'C', 'D'].entries())
    await fillField(`Option ${letter}`, String(index));
  await pressControl('radio', 'Correct answer: C');
}

describe('the question form', () => {
  test('keeps the correct answer marked when an earlier option is removed', async () => {
    const server = createTeacherServer();
    await renderScreen(server, 'QuestionForm', { question: BANK_QUESTIONS[0] });
    await pressButton('Remove option A');
    await pressButton('Save');
    expect(server.getRequests(questionRoutes.updateQuestion)[0].body).toMatchObject({
      options: ['7', '8'],
      correctIndex: 0,
    });
  });

  test('saves the question after "Save and add another" under a new id', async () => {
    const server = createTeacherServer();
    await renderScreen(server, 'QuestionForm', TOPIC);
    await fillQuestionForm();
    await pressButton('Save and add another');
    await fillQuestionForm();
    await pressButton('Save');
    const [firstRequest, secondRequest] = server.getRequests(questionRoutes.createQuestion);
    expect(secondRequest.body.id).not.toBe(firstRequest.body.id);
  });
});

describe('the builder, opened from a weak topic', () => {
  async function openBuilder() {
    const server = createTeacherServer();
    await renderScreen(server, 'QuizBuilder', { classId: STUDENT.classId, ...TOPIC });
    return server;
  }

  test("starts with the class, a title and the topic's questions", async () => {
    const server = await openBuilder();
    await pressControl('tab', '3. Preview');
    await pressButton('Assign quiz');
    expect(server.getRequests(quizRoutes.createQuiz)[0].body).toMatchObject({
      title: 'Square Roots Quiz',
      assigneeIds: [STUDENT.id],
      questionIds: [createId(1), createId(2)],
    });
  });

  test('adds a newly written question to the edited draft', async () => {
    const server = await openBuilder();
    await pressControl('checkbox', /√49/);
    await pressButton('Write a new question');
    await fillQuestionForm();
    await pressButton('Save');
    await pressControl('tab', '3. Preview');
    await pressButton('Assign quiz');
    const newQuestionId = server.getRequests(questionRoutes.createQuestion)[0].body.id;
    expect(server.getRequests(quizRoutes.createQuiz)[0].body.questionIds).toEqual([
      createId(2),
      newQuestionId,
    ]);
  });

  test('reorders the questions in the preview', async () => {
    const server = await openBuilder();
    await pressControl('tab', '3. Preview');
    await pressButton('Move question 1 down');
    await pressButton('Assign quiz');
    expect(server.getRequests(quizRoutes.createQuiz)[0].body.questionIds).toEqual([createId(2), createId(1)]);
  });

  test("shows the server's refusal of the due time beside that field", async () => {
    const server = await openBuilder();
    server.setError(quizRoutes.createQuiz, 'invalid_due_time');
    await pressControl('tab', '3. Preview');
    await pressButton('Assign quiz');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^The due time must be in the future/);
  });
});
