import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createCompleteResult, createTestClass } from '../support/classReportFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

describe('app.sum_class_topics', () => {
  async function createClassWithTopicRow(examFields = {}) {
    const testClass = await createTestClass(server);
    const topics = [{ topicId: 'lgs_math_exponents', correct: 3, wrong: 0, blank: 0 }];
    const examId = await testClass.addExam([{ ...createCompleteResult(10), topics }], examFields);
    const query = sql`select correct from app.sum_class_topics(${testClass.schoolClass.id}, ${sql.param([examId])})`;
    return { ...testClass, query };
  }

  test('returns no row to a student of the class', async () => {
    const { students, query } = await createClassWithTopicRow();
    expect(await students[1].runSql(query)).toEqual([]);
  });

  test('returns no row to a teacher of another class', async () => {
    const { createTeacher, query } = await createClassWithTopicRow();
    const otherTeacher = await createTeacher([]);
    expect(await otherTeacher.runSql(query)).toEqual([]);
  });

  test('returns no row of an unpublished exam', async () => {
    const { teacher, query } = await createClassWithTopicRow({ published: false });
    expect(await teacher.runSql(query)).toEqual([]);
  });
});
