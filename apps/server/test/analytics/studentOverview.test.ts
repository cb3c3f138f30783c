import { describe, expect, test } from 'vitest';
import { createCompleteResult, createTestClass } from '../support/classReportFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('student overview', () => {
  test("gives the class's teacher the student's last result", async () => {
    const { teacher, students, addExam } = await createTestClass(server);
    await addExam([createCompleteResult(10)]);
    const { body } = await teacher.get(`/students/${students[0].id}/overview`);
    expect(body).toMatchObject({ className: '8-A', latestResults: [{ totalNet: 15 }] });
  });

  test('refuses a teacher of another class', async () => {
    const { students, createTeacher } = await createTestClass(server);
    const otherTeacher = await createTeacher([]);
    expect((await otherTeacher.get(`/students/${students[0].id}/overview`)).status).toBe(403);
  });
});
