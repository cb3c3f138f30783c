import { describe, expect, test } from 'vitest';
import { createPartialResult, createTestClass } from '../support/classReportFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('class averages', () => {
  test("list only the teacher's own classes", async () => {
    const { teacher, createClass } = await createTestClass(server);
    await createClass({ name: '8-B' });
    const { body } = await teacher.get('/class-averages');
    expect(body.items).toMatchObject([{ name: '8-A', studentCount: 2, examTypes: [] }]);
  });

  test("give each subject's average over lastExamCount exams", async () => {
    const { teacher, addExam } = await createTestClass(server);
    await addExam([createPartialResult(1)]);
    await addExam([createPartialResult(10), createPartialResult(15)]);
    const { body } = await teacher.get('/class-averages?lastExamCount=1');
    expect(body.items[0].examTypes[0].subjects).toEqual([
      { subjectId: 'lgs_math', averageNet: 12.5, questionCount: 20 },
    ]);
  });
});
