import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../src/db/schema/people';
import { createCompleteSubjects, createExam, saveResult } from '../support/examFactories';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** Saves one classmate's result per element of `mathCorrectCounts`, concurrently. */
async function createClassResults(mathCorrectCounts: number[], examFields = {}) {
  const { admin, createClass, createStudent } = await createTestInstitution(server);
  const { id: classId } = await createClass();
  const examId = await createExam(admin, examFields);
  const students = await Promise.all(
    mathCorrectCounts.map(async (mathCorrect) => {
      const student = await createStudent({ classId });
      await saveResult(admin, examId, student, { subjects: createCompleteSubjects(mathCorrect) });
      return student;
    }),
  );
  const getOwnResult = async (student) =>
    (await student.get(`/students/${student.id}/results/${examId}`)).body;
  return { admin, examId, students, getOwnResult };
}

test('ranks ties as 1, 2, 2, 4', async () => {
  const { students, getOwnResult } = await createClassResults([20, 15, 15, 10], { ranksPublished: true });
  const results = await Promise.all(students.map(getOwnResult));
  expect(results.map((result) => result.classRank)).toEqual([1, 2, 2, 4]);
});

test('hides the rank until ranks are published', async () => {
  const { students, getOwnResult } = await createClassResults([20]);
  expect((await getOwnResult(students[0])).classRank).toBeNull();
});

test('shows a student the class average of 5 results', async () => {
  const { students, getOwnResult } = await createClassResults([10, 11, 12, 13, 15]);
  expect((await getOwnResult(students[0])).classAverageNet).toBe(17.2);
});

test('hides the class average of 4 results from a student', async () => {
  const { students, getOwnResult } = await createClassResults([10, 11, 12, 13]);
  expect((await getOwnResult(students[0])).classAverageNet).toBeNull();
});

test("keeps a corrected result in the class of the exam's day", async () => {
  const { admin, examId, students, getOwnResult } = await createClassResults([20, 15], {
    ranksPublished: true,
  });
  await server.db.update(users).set({ classId: null }).where(eq(users.id, students[0].id));
  await saveResult(admin, examId, students[0], { subjects: createCompleteSubjects(5) });
  expect(await getOwnResult(students[0])).toMatchObject({ classRank: 2, classSize: 2 });
});
