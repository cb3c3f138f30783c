import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { users } from '../../src/db/schema/people';
import { createCompleteResult, createPartialResult, createTestClass } from '../support/classReportFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe("class report's students", () => {
  test('take their average and change from complete results', async () => {
    const { addExam, getReport } = await createTestClass(server);
    for (const result of [createCompleteResult(10), createCompleteResult(6), createPartialResult(20)])
      await addExam([result]);
    expect((await getReport()).students[0]).toMatchObject({ examCount: 3, averageNet: 13, netChange: -4 });
  });

  test('have a change when the previous exam is outside the scope', async () => {
    const { addExam, getReport } = await createTestClass(server);
    await addExam([createCompleteResult(10)]);
    await addExam([createCompleteResult(12)]);
    expect((await getReport('examType=LGS&lastExamCount=1')).students[0].netChange).toBe(2);
  });

  test('have no change when all of their results are before the scope', async () => {
    const { addExam, getReport } = await createTestClass(server);
    await addExam([createCompleteResult(10), createCompleteResult(10)]);
    await addExam([createCompleteResult(10), createCompleteResult(12)]);
    await addExam([createCompleteResult(10)]);
    expect((await getReport('examType=LGS&lastExamCount=1')).students[1].netChange).toBeNull();
  });

  test('have no average without a result', async () => {
    const { getReport } = await createTestClass(server);
    expect((await getReport()).students[0]).toMatchObject({ examCount: 0, averageNet: null });
  });

  test('are in Turkish alphabetical order', async () => {
    const { addStudent, getReport } = await createTestClass(server);
    await addStudent('İpek Arslan');
    await addStudent('Irmak Şahin');
    const names = (await getReport()).students.map((student) => student.fullName);
    expect(names).toEqual(['Ada Kaya', 'Berk Çelik', 'Irmak Şahin', 'İpek Arslan']);
  });

  test('exclude a deactivated student', async () => {
    const { students, getReport } = await createTestClass(server);
    await server.db
      .update(users)
      .set({ deactivatedAt: server.clock.getCurrentTime() })
      .where(eq(users.id, students[0].id));
    expect((await getReport()).students).toMatchObject([{ fullName: 'Berk Çelik' }]);
  });
});
