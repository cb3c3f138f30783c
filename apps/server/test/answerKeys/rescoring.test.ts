import { describe, expect, test } from 'vitest';
import {
  createKeySection,
  createMathSection,
  createOpticalInstitution,
  formatLine,
  formatMathLine,
} from '../support/answerKeyFactories';
import { saveResult } from '../support/examFactories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { admin, studentsByNumber, createKeyedExam, createScoredExam, importResults } =
  await createOpticalInstitution(server);
const CORRECTED_KEY = [createMathSection({ 1: { answer: 'B' } })];
const DROPPED_KEY = [createMathSection({ 1: { cancellation: 'dropped' } })];
const TYPED_RESULT = { subjects: [{ subjectId: 'lgs_math', correct: 1, wrong: 1, blank: 2 }] };

describe('a corrected answer', () => {
  test('is previewed with only the students whom it changes', async () => {
    const exam = await createScoredExam({ 164: 'ABCD', 201: ' BCD' });
    expect((await exam.saveKey(CORRECTED_KEY, '?dryRun=true')).body.changes).toMatchObject([
      { student: { fullName: 'Deniz İnce' }, previousTotalNet: 4, totalNet: 2.67 },
    ]);
  });

  test('is not stored by a preview', async () => {
    const exam = await createScoredExam({ 164: 'ABCD' });
    await exam.saveKey(CORRECTED_KEY, '?dryRun=true');
    expect(await exam.getKey()).toEqual([createMathSection()]);
  });

  test('changes no result in a preview', async () => {
    const exam = await createScoredExam({ 164: 'ABCD' });
    await exam.saveKey(CORRECTED_KEY, '?dryRun=true');
    expect(await exam.getSubjects('164')).toMatchObject([{ correct: 4 }]);
  });

  test('scores the subjects and topics again', async () => {
    const exam = await createScoredExam({ 164: 'ABCD', 201: 'BBCD' });
    await exam.saveKey(CORRECTED_KEY);
    expect(await exam.getResults()).toMatchObject({
      164: { totalNet: 2.67, topics: { lgs_math_exponents: { correct: 3, wrong: 1 } } },
      201: { totalNet: 4, topics: { lgs_math_exponents: { correct: 4, wrong: 0 } } },
    });
  });

  test("keeps the result's other sections", async () => {
    const turkishSection = createKeySection('lgs_turkish', 'AA');
    const exam = await createKeyedExam([turkishSection, createMathSection()]);
    await exam.importSheets(formatLine({ 10: '00164', 50: 'A', 51: 'AA', 131: 'ABCD' }));
    await exam.saveKey([turkishSection, ...CORRECTED_KEY]);
    expect(await exam.getSubjects('164')).toMatchObject([{ correct: 2 }, { correct: 3 }]);
  });

  test('leaves a result without marks as it is, and reports it', async () => {
    const exam = await createScoredExam({ 164: 'ABCD' });
    await saveResult(admin, exam.id, studentsByNumber[201], TYPED_RESULT);
    expect((await exam.saveKey(CORRECTED_KEY)).body.unmarkedCount).toBe(1);
    expect(await exam.getSubjects('201')).toMatchObject(TYPED_RESULT.subjects);
  });
});

test.each([
  ['correction', CORRECTED_KEY],
  ['dropped question', DROPPED_KEY],
])('a %s notifies only the students whose net changes', async (_, key) => {
  const exam = await createScoredExam({ 164: 'ABCD', 201: ' BCD' });
  await exam.saveKey(key);
  async function countNotifications(studentNumber: number) {
    const { body } = await studentsByNumber[studentNumber].get('/notifications');
    return body.items.filter(
      ({ target, title }) => target.examId === exam.id && title === 'Deneme sonucu güncellendi',
    ).length;
  }
  expect([await countNotifications(164), await countNotifications(201)]).toEqual([1, 0]);
});

test('a corrected topic moves the question to that topic', async () => {
  const exam = await createScoredExam({ 164: 'BBCD' });
  await exam.saveKey([createMathSection({ 1: { topicId: 'lgs_math_data_analysis' } })]);
  expect((await exam.getResults())[164].topics).toEqual({
    lgs_math_data_analysis: { correct: 0, wrong: 1, blank: 0 },
    lgs_math_exponents: { correct: 3, wrong: 0, blank: 0 },
  });
});

test('a corrected booklet order scores booklet B again', async () => {
  const exam = await createKeyedExam([createMathSection()]);
  await exam.importSheets(formatMathLine('164', 'B', 'DCAB'));
  await exam.saveKey([createMathSection({ 1: { bookletBNumber: 3 }, 2: { bookletBNumber: 4 } })]);
  expect(await exam.getSubjects('164')).toMatchObject([{ correct: 4 }]);
});

describe('a question that is correct for all', () => {
  const section = createMathSection({ 1: { cancellation: 'correctForAll' } });

  test.each(['BBCD', ' BCD'])('gives four correct answers for "%s"', async (marks) => {
    const exam = await createScoredExam({ 164: marks });
    await exam.saveKey([section]);
    expect(await exam.getSubjects('164')).toMatchObject([{ correct: 4, wrong: 0, blank: 0 }]);
  });

  test('adds no section to a student who missed the session', async () => {
    const turkishSection = createKeySection('lgs_turkish', 'AA');
    const exam = await createKeyedExam([turkishSection, createMathSection()]);
    await exam.importSheets(
      `${formatLine({ 10: '00164', 50: 'A', 51: 'AA' })}\n${formatMathLine('201', 'A', 'ABCD')}`,
    );
    await exam.saveKey([turkishSection, section]);
    expect(await exam.getSubjects('164')).toMatchObject([{ subjectId: 'lgs_turkish' }]);
  });
});

describe('a dropped question', () => {
  test("leaves every student's counts", async () => {
    const exam = await createScoredExam({ 164: 'BBCD', 201: ' BC' });
    await exam.saveKey(DROPPED_KEY);
    expect(await exam.getResults()).toMatchObject({
      164: { subjects: { lgs_math: { correct: 3, wrong: 0, blank: 0 } } },
      201: { subjects: { lgs_math: { correct: 2, wrong: 0, blank: 1 } } },
    });
  });

  test("shortens the exam's section", async () => {
    const exam = await createScoredExam({ 164: 'BBCD' });
    await exam.saveKey(DROPPED_KEY);
    expect((await admin.get(`/exams/${exam.id}`)).body.sections).toMatchObject([
      { questionCount: 3, averageNet: 3 },
    ]);
  });

  test.each([
    ['BBCD', { correct: 3, wrong: 1, blank: 0 }],
    ['B', { correct: 0, wrong: 1, blank: 3 }],
  ])('can be restored for the marks "%s"', async (marks, expected) => {
    const exam = await createScoredExam({ 164: marks });
    expect((await exam.saveKey(DROPPED_KEY)).status).toBe(200);
    await exam.saveKey([createMathSection()]);
    expect(await exam.getSubjects('164')).toMatchObject([expected]);
  });

  test('keeps its column in a file that is imported later', async () => {
    const exam = await createKeyedExam([createMathSection()]);
    await exam.saveKey(DROPPED_KEY);
    await exam.importSheets(formatMathLine('164', 'A', 'DBCD'));
    expect(await exam.getSubjects('164')).toMatchObject([{ correct: 3, wrong: 0, blank: 0 }]);
  });

  test('is refused while the section has a result without marks', async () => {
    const exam = await createScoredExam({ 164: 'ABCD' });
    await saveResult(admin, exam.id, studentsByNumber[201], TYPED_RESULT);
    expect(await exam.saveKey(DROPPED_KEY)).toMatchObject({
      status: 409,
      body: { code: 'results_without_marks', details: { resultCount: 1 } },
    });
  });
});

test.each([
  ['the section', []],
  ['booklet B', [createKeySection('lgs_math', 'ABCD')]],
])('refuses to remove %s that stored marks need', async (_, key) => {
  const exam = await createKeyedExam([createMathSection()]);
  await exam.importSheets(formatMathLine('164', 'B', 'DCBA'));
  expect((await exam.saveKey(key)).body.code).toBe('answer_key_in_use');
});

test.each([
  ['option E in LGS', createMathSection({ 1: { answer: 'E' } }), 'invalid_answer_key'],
  ['a subject that the exam lacks', createKeySection('lgs_science', 'ABCD'), 'invalid_answer_key'],
  [
    "another subject's topic",
    createMathSection({ 1: { topicId: 'lgs_turkish_text_types' } }),
    'unknown_topic',
  ],
])('refuses a key with %s', async (_, section, code) => {
  const exam = await createKeyedExam([createMathSection()]);
  expect(await exam.saveKey([section])).toMatchObject({ status: 400, body: { code } });
});

describe('stored marks', () => {
  test('are deleted when other counts are typed', async () => {
    const exam = await createScoredExam({ 164: 'ABCD' });
    await saveResult(admin, exam.id, studentsByNumber[164], TYPED_RESULT);
    expect(await exam.getAnswers('164')).toEqual([]);
  });

  test('are deleted when other topic rows are typed', async () => {
    const exam = await createScoredExam({ 164: 'AA' });
    const topics = [{ topicId: 'lgs_math_exponents', correct: 1, wrong: 0, blank: 0 }];
    await saveResult(admin, exam.id, studentsByNumber[164], { ...TYPED_RESULT, topics });
    expect(await exam.getAnswers('164')).toEqual([]);
  });

  test('stay only in the sections in which a net list agrees with them', async () => {
    const exam = await createKeyedExam([createKeySection('lgs_turkish', 'AA'), createMathSection()]);
    await exam.importSheets(formatLine({ 10: '00164', 50: 'A', 51: 'AA', 131: 'ABCD' }));
    await importResults(exam.id, 'No;Türkçe D;Türkçe Y;Mat D;Mat Y\n164;1;1;4;0');
    expect(await exam.getAnswers('164')).toMatchObject([{ subjectId: 'lgs_math' }]);
  });

  test('are replaced by a second scan with the same counts', async () => {
    const exam = await createScoredExam({ 164: 'BBCD' });
    await exam.importSheets(formatMathLine('164', 'A', 'CBCD'));
    expect((await exam.getAnswers('164'))[0].answers[0].mark).toBe('C');
  });

  test('are deleted with the result', async () => {
    const exam = await createScoredExam({ 164: 'ABCD' });
    await admin.delete(`/exams/${exam.id}/results/${studentsByNumber[164].id}`);
    expect(await exam.getAnswers('164')).toEqual([]);
  });
});
