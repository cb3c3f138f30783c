import { describe, expect, test } from 'vitest';
import { createKeySection, createMathSection, createOpticalInstitution } from '../support/answerKeyFactories';
import { readSample } from '../support/spreadsheets';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { admin, createKeyedExam, importResults } = await createOpticalInstitution(server);
const MATH_ROWS = ['Matematik;1;2;A;Üslü İfadeler', 'Matematik;2;1;b;'];

function formatKey(...rows: string[]) {
  return ['DERS;SORU NO;B KARŞILIĞI;CEVAP;KONU', ...rows].join('\n');
}

function createTwoQuestionExam(subjectIds = ['lgs_math'], type = 'LGS') {
  return createKeyedExam([], {
    type,
    sections: subjectIds.map((subjectId) => ({ subjectId, questionCount: 2 })),
  });
}

test('imports the sample key from a plain upload', async () => {
  const exam = await createKeyedExam([]);
  await exam.importKey(readSample('lgs-answer-key.xlsx'));
  expect((await exam.getKey()).map(({ questions }) => questions.length)).toEqual([20, 10, 10, 10, 20, 20]);
});

test('imports the layout with DERS, SORU NO, B KARŞILIĞI, CEVAP and KONU', async () => {
  const exam = await createTwoQuestionExam();
  await exam.importKey(formatKey(...MATH_ROWS));
  expect((await exam.getKey())[0].questions).toEqual([
    { number: 1, bookletBNumber: 2, answer: 'A', topicId: 'lgs_math_exponents', cancellation: null },
    { number: 2, bookletBNumber: 1, answer: 'B', topicId: null, cancellation: null },
  ]);
});

test.each([
  ['a merged subject cell', ['Matematik;1;;A', ';2;;B']],
  ['rows out of order', ['Mat;2;;B', 'Mat;1;;A']],
  ['every question listed again for booklet B', [...MATH_ROWS, ...MATH_ROWS]],
])('reads a key with %s', async (_, rows) => {
  const exam = await createTwoQuestionExam();
  await exam.importKey(formatKey(...rows));
  expect(await exam.getKey()).toMatchObject([{ questions: [{ answer: 'A' }, { answer: 'B' }] }]);
});

test.each([
  ['wrong_question_count', ['Mat;1;;A']],
  ['invalid_numbering', ['Mat;1;;A', 'Mat;1;;B']],
  ['invalid_booklet_number', ['Mat;1;2;A', 'Mat;2;2;B']],
])('refuses a file whose only section has the problem %s', async (code, rows) => {
  const exam = await createTwoQuestionExam();
  expect((await exam.importKey(formatKey(...rows))).body).toMatchObject({
    code: 'invalid_answer_key',
    details: { problems: [{ code, subjectId: 'lgs_math' }] },
  });
});

test('imports the complete sections and lists the invalid rows', async () => {
  const exam = await createTwoQuestionExam(['lgs_math', 'lgs_science']);
  expect((await exam.importKey(formatKey(...MATH_ROWS, 'Fen;1;;A', 'Fen;2;;E'))).body).toMatchObject({
    sections: [{ subjectId: 'lgs_math' }],
    errors: [{ lineNumber: 5, code: 'invalid_value' }],
  });
});

test('keeps the stored sections that the file lacks', async () => {
  const exam = await createKeyedExam([
    createKeySection('lgs_math', 'DD'),
    createKeySection('lgs_science', 'CC'),
  ]);
  await exam.importKey(formatKey(...MATH_ROWS));
  expect((await exam.getKey()).map(({ questions }) => questions[0].answer)).toEqual(['A', 'C']);
});

test('counts a question that the file cancels as correct for all', async () => {
  const exam = await createTwoQuestionExam();
  await exam.importKey(formatKey('Mat;1;;İPTAL', 'Mat;2;;B'));
  expect((await exam.getKey())[0].questions[0]).toMatchObject({
    answer: null,
    cancellation: 'correctForAll',
  });
});

test("drops a question that the file cancels if the exam's section is already shortened by it", async () => {
  const exam = await createTwoQuestionExam();
  await exam.importKey(formatKey('Mat;1;;İPTAL', 'Mat;2;;B', 'Mat;3;;C'));
  expect((await exam.getKey())[0].questions[0].cancellation).toBe('dropped');
});

test.each(['Felsefe', 'Felsefe (Seçmeli)'])(
  'reads "%s" below religion as the alternative block',
  async (label) => {
    const exam = await createTwoQuestionExam(['tyt_philosophy', 'tyt_religion'], 'TYT');
    await exam.importKey(
      formatKey(
        'Felsefe;11;;A',
        'Felsefe;12;;A',
        'Din;13;;B',
        'Din;14;;B',
        `${label};15;;E`,
        `${label};16;;E`,
      ),
    );
    expect(await exam.getKey()).toMatchObject([
      { questions: [{ number: 11 }, { number: 12 }] },
      {
        hasAlternativeBlock: true,
        questions: [{ answer: 'B' }, { answer: 'B' }, { answer: 'E' }, { answer: 'E' }],
      },
    ]);
  },
);

test('continues the numbering where geometry restarts it', async () => {
  const exam = await createTwoQuestionExam(['tyt_math'], 'TYT');
  await exam.importKey(formatKey('Matematik;1;1;A', 'Geometri;1;1;E'));
  expect((await exam.getKey())[0].questions[1]).toMatchObject({ number: 2, bookletBNumber: 2, answer: 'E' });
});

test('refuses a spreadsheet without the columns of a key', async () => {
  const exam = await createTwoQuestionExam();
  expect((await exam.importKey(readSample('roster.csv'))).body.code).toBe('not_an_answer_key');
});

test('the downloaded key imports again unchanged', async () => {
  const exam = await createKeyedExam([createMathSection()]);
  const key = [createMathSection({ 2: { cancellation: 'dropped' } })];
  await exam.saveKey(key);
  expect((await exam.importKey((await admin.get(`${exam.keyPath}/file`)).body)).body.sections).toEqual(key);
});

describe('an unknown topic name', () => {
  async function importTopic(name: string, choice?: { topicId: string | null }, query = '') {
    const exam = await createTwoQuestionExam();
    const options = choice && { topicChoices: [{ subjectId: 'lgs_math', name, ...choice }] };
    const { body } = await exam.importKey(formatKey(`Mat;1;;A;${name}`, `Mat;2;;B;${name}`), options, query);
    return { exam, body, topicId: (await exam.getKey())[0]?.questions[0].topicId };
  }

  test('is previewed once, with the closest topic', async () => {
    const { body } = await importTopic('Üslü Sayılar', undefined, '?dryRun=true');
    expect(body.unknownTopics).toEqual([
      { subjectId: 'lgs_math', name: 'Üslü Sayılar', suggestedTopicIds: ['lgs_math_exponents'] },
    ]);
  });

  test('is refused without a choice', async () => {
    expect(await importTopic('Köklü Sayılar')).toMatchObject({
      body: { code: 'unresolved_topics' },
      topicId: undefined,
    });
  });

  test('is remembered for the next file once it is mapped', async () => {
    await importTopic('Kuvvetler', { topicId: 'lgs_math_exponents' });
    expect((await importTopic('KUVVETLER')).topicId).toBe('lgs_math_exponents');
  });

  test('is also remembered for topic rows', async () => {
    const { exam } = await importTopic('Üsler', { topicId: 'lgs_math_exponents' });
    await importResults(exam.id, 'No;Ders;Konu;Doğru;Yanlış;Boş\n164;Matematik;Üsler;2;0;0');
    expect((await exam.getResults())[164].topics).toEqual({
      lgs_math_exponents: { correct: 2, wrong: 0, blank: 0 },
    });
  });

  test("can be added as the institution's own topic", async () => {
    const { topicId } = await importTopic('Sayısal Mantık', { topicId: null });
    expect((await admin.get('/topics')).body.items).toContainEqual({
      topicId,
      topicName: 'Sayısal Mantık',
      subjectId: 'lgs_math',
    });
  });

  test("cannot be mapped to another subject's topic", async () => {
    expect((await importTopic('Metinler', { topicId: 'lgs_turkish_text_types' })).body.code).toBe(
      'invalid_reference',
    );
  });
});
