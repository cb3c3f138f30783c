import { screen } from '@testing-library/react-native';
import { analyticsRoutes } from '@netrota/core/api/analytics';
import { classAnalyticsRoutes } from '@netrota/core/api/analyticsClasses';
import { classRoutes } from '@netrota/core/api/classes';
import { programRoutes } from '@netrota/core/api/program';
import { resultRoutes } from '@netrota/core/api/results';
import { navigationRef } from '../src/navigation/routes';
import { createInMemoryServer } from './support/inMemoryServer';
import { ADMIN, createId, STUDENT, TEACHER } from './support/profiles';
import { createProgram } from './support/programFixtures';
import { pressButton, pressControl, renderScreen } from './support/renderApp';
import { createPage, createReport, createResult, EXPONENTS } from './support/resultFixtures';

const GUIDANCE_TEACHER = { ...TEACHER, isGuidance: true };
const { classId } = STUDENT;
const CLASS_FIELDS = { name: '8-A', gradeLevel: 8, examTrack: 'LGS', studentCount: 3 };
const STUDENTS = [
  { studentId: createId(1), fullName: 'Ada Kaya', examCount: 0, averageNet: null, netChange: null },
  { studentId: createId(2), fullName: 'Berk Kaya', examCount: 3, averageNet: -2, netChange: 4 },
  { studentId: createId(3), fullName: 'Can Kaya', examCount: 3, averageNet: 60, netChange: -1 },
];

function createClassServer(user = TEACHER) {
  const server = createInMemoryServer(user);
  const subjects = [{ subjectId: 'lgs_math', averageNet: 12.5, questionCount: 20 }];
  server.setResponse(
    classAnalyticsRoutes.listClassAverages,
    createPage([
      { ...CLASS_FIELDS, classId, examTypes: [{ examType: 'LGS', examCount: 3, averageNet: 55, subjects }] },
    ]),
  );
  server.setResponse(classRoutes.getClass, {
    ...CLASS_FIELDS,
    id: classId,
    teacherIds: [],
    teachers: [],
    students: [],
  });
  server.setResponse(
    classAnalyticsRoutes.getClassProgress,
    createReport({ institutionAverages: [], students: STUDENTS }),
  );
  server.setResponse(analyticsRoutes.getStudentOverview, {
    className: '8-A',
    latestResults: [],
    program: { week: createProgram(), topPriority: null },
    absentCount: 0,
    followUpReasons: [],
  });
  return server;
}

function listStudentNames() {
  return screen.getAllByText(/ Kaya$/).map((element) => element.props.children);
}

async function openStudentInClasses(user: typeof TEACHER) {
  await renderScreen(createClassServer(user), 'Classes');
  await pressButton(/8-A/);
  await pressControl('tab', 'Students');
  await pressButton(/Berk Kaya/);
  await screen.findByRole('button', { name: 'Strength map' });
}

describe('classes', () => {
  test('acceptance check 7: a teacher without the guidance flag gets no Edit Program action', async () => {
    await openStudentInClasses(TEACHER);
    expect(screen.queryByText('Edit Program')).not.toBeOnTheScreen();
  });

  test("a guidance teacher's Edit Program opens the student's current week", async () => {
    await openStudentInClasses(GUIDANCE_TEACHER);
    await pressButton('Edit Program');
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ProgramEditor',
      params: { studentId: createId(2), weekStart: '2027-01-04' },
    });
  });

  test("the list shows each subject's average net", async () => {
    await renderScreen(createClassServer(), 'Classes');
    expect(await screen.findByRole('button', { name: /8-A/ })).toHaveTextContent(/Mathematics\s*12\.50/);
  });

  test.each([
    ['By net', ['Can Kaya', 'Berk Kaya', 'Ada Kaya']],
    ['By change', ['Berk Kaya', 'Can Kaya', 'Ada Kaya']],
  ])('"%s" sorts descending, with missing values last', async (sortLabel, expectedNames) => {
    await renderScreen(createClassServer(), 'ClassAnalytics', { classId });
    await pressControl('tab', 'Students');
    await pressControl('radio', sortLabel);
    expect(listStudentNames()).toEqual(expectedNames);
  });

  test('the report is requested with the selected scope', async () => {
    const server = createClassServer();
    await renderScreen(server, 'ClassAnalytics', { classId });
    await pressButton(/Report scope/);
    await pressControl('radio', 'Last 5');
    await pressButton('Apply');
    expect(server.getRequests(classAnalyticsRoutes.getClassProgress).at(-1).query).toEqual({
      examType: 'LGS',
      lastExamCount: 5,
    });
  });

  test('a weak topic opens the quiz builder for a teacher', async () => {
    await renderScreen(createClassServer(), 'ClassAnalytics', { classId });
    await pressButton(/35%/);
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'QuizBuilder',
      params: { classId, subjectId: 'lgs_math', topicId: 'lgs_math_exponents' },
    });
  });

  test('a weak topic is not a button for an admin', async () => {
    await renderScreen(createClassServer(ADMIN), 'ClassAnalytics', { classId });
    await screen.findByText('35%');
    expect(screen.queryByRole('button', { name: /35%/ })).not.toBeOnTheScreen();
  });

  test('a guidance teacher sees the students without a program first', async () => {
    const server = createClassServer(GUIDANCE_TEACHER);
    server.setResponse(
      programRoutes.listClassPrograms,
      createPage([
        { ...STUDENTS[0], taskCount: 10, doneCount: 4, missedCount: 1 },
        { ...STUDENTS[1], taskCount: 0, doneCount: 0, missedCount: 0 },
      ]),
    );
    await renderScreen(server, 'ClassAnalytics', { classId });
    await pressControl('tab', 'Programs');
    await screen.findByText('4 / 10 tasks · 1 missed');
    expect(listStudentNames()).toEqual(['Berk Kaya', 'Ada Kaya']);
  });
});

describe('insights', () => {
  test("exam detail explains a change against the institution's average", async () => {
    const server = createInMemoryServer(STUDENT);
    server.setResponse(resultRoutes.getResult, createResult(1, { netChange: -3, averageChange: -7 }));
    await renderScreen(server, 'ExamDetail', { studentId: STUDENT.id, examId: createId(1) });
    expect(await screen.findByText('Net fell 3.00, but the average fell 7.00.')).toBeOnTheScreen();
  });

  test("a comparison adds up the average's changes between its first and last exam", async () => {
    const server = createInMemoryServer(STUDENT);
    const results = [
      createResult(3, { totalNet: 60, averageChange: 1 }),
      createResult(2, { averageChange: 2 }),
      createResult(1, { totalNet: 50, averageChange: 9 }),
    ];
    server.setResponse(resultRoutes.listResults, createPage(results));
    server.setResponse(resultRoutes.getResult, ({ params }) =>
      results.find(({ examId }) => examId === params.examId),
    );
    await renderScreen(server, 'CompareExams', {
      studentId: STUDENT.id,
      examIds: [createId(1), createId(3)],
    });
    expect(await screen.findByText('Net rose 10.00, and the average rose 3.00.')).toBeOnTheScreen();
  });

  test('the strength map marks a weak topic with a missed lesson', async () => {
    const server = createInMemoryServer(STUDENT);
    server.setResponse(resultRoutes.listResults, createPage([createResult(1)]));
    server.setResponse(resultRoutes.getProgress, createReport());
    server.setResponse(analyticsRoutes.listMissedLessons, createPage([{ ...EXPONENTS, date: '2027-01-05' }]));
    await renderScreen(server, 'Exams', { segment: 'strengthMap' });
    expect(
      await screen.findByRole('button', { name: /35%.*Missed a lesson on this topic/ }),
    ).toBeOnTheScreen();
  });

  test('the follow-up list filters by reason', async () => {
    const server = createInMemoryServer(ADMIN);
    server.setResponse(
      analyticsRoutes.listFollowUps,
      createPage([
        {
          ...STUDENTS[0],
          className: null,
          reasons: [{ kind: 'decline', examType: 'LGS', relativeChange: -9.33 }],
        },
        { ...STUDENTS[1], className: null, reasons: [{ kind: 'absences', lessonCount: 6 }] },
      ]),
    );
    await renderScreen(server, 'FollowUps');
    await screen.findByText('Falling behind');
    await pressControl('radio', 'Absences');
    expect(listStudentNames()).toEqual(['Berk Kaya']);
  });
});
