import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createMathSection, createOpticalInstitution, formatMathLine } from '../support/answerKeyFactories';
import { createTestInstitution } from '../support/peopleFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const institution = await createOpticalInstitution(server);
const { admin, classesByName, studentsByNumber, createKeyedExam, createScoredExam } = institution;
const student = studentsByNumber[164];
const parent = await institution.createParent([student]);
const teacher = await institution.createTeacher([classesByName['8-A']]);
const { admin: otherAdmin } = await createTestInstitution(server);
// Students 381 and 423 are in class 8-B.
const MARKS = { 164: 'AB', 201: 'BB', 228: ' B', 381: 'CB', 423: 'CB' };
const publishedExam = await createScoredExam(MARKS);
const draftExam = await createScoredExam(MARKS, { published: false });

test("lists a student's marks beside the correct answers, in the order of the student's booklet", async () => {
  const exam = await createKeyedExam([createMathSection()]);
  await exam.importSheets(formatMathLine('164', 'B', 'DA *'));
  expect((await student.get(exam.getAnswersPath('164'))).body.sections).toMatchObject([
    {
      booklet: 'B',
      answers: [
        { number: 1, mark: 'D', answer: 'D', outcome: 'correct' },
        { number: 2, mark: 'A', answer: 'C', outcome: 'wrong' },
        { number: 3, mark: ' ', answer: 'B', outcome: 'blank' },
        { number: 4, mark: '*', answer: 'A', outcome: 'wrong' },
      ],
    },
  ]);
});

describe('the question analysis', () => {
  async function listQuestions(user: typeof admin, query = '') {
    return (await user.get(`/exams/${publishedExam.id}/question-analysis${query}`)).body.sections[0]
      .questions;
  }

  test('counts the outcomes and names the most chosen wrong option', async () => {
    expect((await listQuestions(admin))[0]).toMatchObject({
      correct: 1,
      wrong: 3,
      blank: 1,
      topWrongOptions: ['C'],
    });
  });

  test('names no wrong option when nobody chose one', async () => {
    expect((await listQuestions(admin))[1].topWrongOptions).toEqual([]);
  });

  test("covers only a teacher's own classes", async () => {
    expect((await listQuestions(teacher))[0]).toMatchObject({
      correct: 1,
      wrong: 1,
      blank: 1,
      topWrongOptions: ['B'],
    });
  });

  test('filters by class', async () => {
    const [question] = await listQuestions(admin, `?classId=${classesByName['8-B'].id}`);
    expect(question).toMatchObject({ correct: 0, wrong: 2, blank: 0 });
  });

  test('is refused to a student', async () => {
    expect((await student.get(`/exams/${publishedExam.id}/question-analysis`)).status).toBe(403);
  });
});

describe.each(Object.entries({ student, parent, teacher }))('a %s', (_, user) => {
  test.each(['answer_key_questions', 'result_marks'])(
    'selects no row of %s before publication',
    async (table) => {
      expect(
        await user.runSql(sql`select 1 from ${sql.identifier(table)} where exam_id = ${draftExam.id}`),
      ).toEqual([]);
    },
  );

  test('gets no answers before publication', async () => {
    expect((await user.get(draftExam.getAnswersPath('164'))).body).toEqual({ sections: [] });
  });

  test('gets the answers after publication', async () => {
    expect((await user.get(publishedExam.getAnswersPath('164'))).body.sections).toHaveLength(1);
  });

  test("is refused an unrelated student's answers", async () => {
    expect((await user.get(publishedExam.getAnswersPath('381'))).status).toBe(403);
  });

  test("selects no unrelated student's marks", async () => {
    expect(
      await user.runSql(sql`select 1 from result_marks where student_id = ${studentsByNumber[381].id}`),
    ).toEqual([]);
  });

  test('is refused a change of the key', async () => {
    expect((await user.put(publishedExam.keyPath, { sections: [] })).status).toBe(403);
  });

  test.each(['delete from answer_key_questions', "update result_marks set marks = 'A'"])(
    'affects no row with "%s"',
    async (statement) => {
      expect(await user.runSql(sql.raw(`${statement} returning 1`))).toEqual([]);
    },
  );
});

test("a teacher cannot get an unpublished exam's key", async () => {
  expect((await teacher.get(draftExam.keyPath)).status).toBe(404);
});

test.each(['answer_key_questions', 'result_marks'])(
  "another institution's admin selects no row of %s",
  async (table) => {
    expect(await otherAdmin.runSql(sql`select 1 from ${sql.identifier(table)}`)).toEqual([]);
  },
);
