import { screen, waitFor } from '@testing-library/react-native';
import { classRoutes } from '@netrota/core/api/classes';
import { examRoutes } from '@netrota/core/api/exams';
import { reportRoutes } from '@netrota/core/api/reports';
import { resultRoutes } from '@netrota/core/api/results';
import { createInMemoryServer } from './support/inMemoryServer';
import { ADMIN, createId, STUDENT } from './support/profiles';
import { pressButton, pressControl, renderScreen } from './support/renderApp';
import { createPage, createReport, createResult } from './support/resultFixtures';

const PDF_CONTENT = new ArrayBuffer(8);
const RESULT = createResult(1);
const CLASS = {
  id: createId(1),
  name: '8-A',
  gradeLevel: 8,
  examTrack: 'LGS',
  studentCount: 1,
  teacherIds: [],
  teachers: [],
  students: [],
};

function waitUntilSheetCloses() {
  return waitFor(() => expect(screen.queryAllByRole('button', { name: 'Close' }).length).toBe(0));
}

describe("a student's files", () => {
  function createStudentServer() {
    const server = createInMemoryServer(STUDENT);
    server.setResponse(resultRoutes.listResults, createPage([RESULT]));
    server.setResponse(resultRoutes.getResult, RESULT);
    server.setResponse(resultRoutes.getProgress, createReport());
    server.setResponse(reportRoutes.getResultPdf, PDF_CONTENT);
    server.setResponse(reportRoutes.getProgressPdf, PDF_CONTENT);
    return server;
  }
  const detailParams = { studentId: STUDENT.id, examId: RESULT.examId };

  test('shares a result as a PDF', async () => {
    const { services } = await renderScreen(createStudentServer(), 'ExamDetail', detailParams);
    await pressButton('Share the result as a PDF');
    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      fileName: 'exam-1.pdf',
      mimeType: 'application/pdf',
      content: PDF_CONTENT,
    });
  });

  test('explains a refused download', async () => {
    const server = createStudentServer();
    server.setError(reportRoutes.getResultPdf, 'report_exam_unpublished');
    await renderScreen(server, 'ExamDetail', detailParams);
    await pressButton('Share the result as a PDF');
    expect(
      await screen.findByText('A result sheet is available once the exam is published.'),
    ).toBeOnTheScreen();
  });

  test('requests the progress report for the selected scope', async () => {
    const server = createStudentServer();
    await renderScreen(server, 'Exams', { segment: 'progress' });
    await pressButton(/Report scope/);
    await pressControl('radio', 'Last 3');
    await pressButton('Apply');
    await waitUntilSheetCloses();
    await pressButton(/Share progress report/);
    expect(server.getRequests(reportRoutes.getProgressPdf)).toMatchObject([
      { query: { examType: 'LGS', lastExamCount: 3 } },
    ]);
  });
});

describe("a class's result sheets", () => {
  async function openClassList() {
    const server = createInMemoryServer(ADMIN);
    const exam = {
      id: RESULT.examId,
      published: true,
      ranksPublished: false,
      resultCount: 1,
      averageNet: 60,
      sections: [],
    };
    const participant = { fullName: 'Elif Yılmaz', studentNumber: '164', studyField: null, isPartial: false };
    server.setResponse(examRoutes.getExam, { ...RESULT, ...exam });
    server.setResponse(
      classRoutes.listClasses,
      createPage([CLASS, { ...CLASS, id: createId(2), name: '8-B' }]),
    );
    server.setResponse(
      examRoutes.listParticipants,
      createPage([
        { ...participant, studentId: createId(3), className: '8-A', totalNet: 60 },
        { ...participant, studentId: createId(4), className: '8-B', totalNet: null },
      ]),
    );
    server.setResponse(reportRoutes.getClassResultPdf, PDF_CONTENT);
    await renderScreen(server, 'ExamOverview', { examId: exam.id });
    await pressButton(/Print result sheets/);
    await screen.findByRole('button', { name: '8-A' });
    return server;
  }

  test('leaves out a class without results', async () => {
    await openClassList();
    expect(screen.queryByRole('button', { name: '8-B' })).toBeNull();
  });

  test('requests the selected class', async () => {
    const server = await openClassList();
    await pressButton('8-A');
    await waitFor(() =>
      expect(server.getRequests(reportRoutes.getClassResultPdf)).toMatchObject([
        { params: { classId: CLASS.id } },
      ]),
    );
  });
});

describe('invite slips', () => {
  async function answerConfirmation(buttonLabel: string) {
    const server = createInMemoryServer(ADMIN);
    server.setResponse(classRoutes.getClass, CLASS);
    server.setResponse(reportRoutes.issueInviteSlips, PDF_CONTENT);
    await renderScreen(server, 'ClassDetail', { classId: CLASS.id });
    await pressButton(/Print invite slips/);
    await pressButton(buttonLabel);
    await waitUntilSheetCloses();
    return server;
  }

  test('issues codes after the admin confirms', async () => {
    const server = await answerConfirmation('Create slips');
    await waitFor(() => expect(server.getRequests(reportRoutes.issueInviteSlips)).toHaveLength(1));
  });

  test('keeps the earlier codes when the admin cancels', async () => {
    const server = await answerConfirmation('Cancel');
    expect(server.getRequests(reportRoutes.issueInviteSlips)).toEqual([]);
  });
});
