import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { createExam, createSubjectCounts, saveResult } from '../support/examFactories';
import { createSampleInstitution } from '../support/importFactories';
import { createTestInstitution } from '../support/peopleFactories';
import { readSample } from '../support/spreadsheets';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { admin, createTeacher, studentsByNumber, importResults, previewResults, getResult } =
  await createSampleInstitution(server);
const otherInstitution = await createTestInstitution(server);
const TOPIC_HEADER = 'No,Ders,Konu,Doğru,Yanlış,Boş';

function createMathExam() {
  return createExam(admin, {
    ranksPublished: true,
    sections: [{ subjectId: 'lgs_math', questionCount: 20 }],
  });
}

async function createExamWithResult() {
  const examId = await createExam(admin, {
    sections: ['lgs_turkish', 'lgs_math'].map((subjectId) => ({ subjectId, questionCount: 20 })),
  });
  await saveResult(admin, examId, studentsByNumber['164'], {
    subjects: [createSubjectCounts('lgs_turkish', 10), createSubjectCounts('lgs_math', 15, 3)],
    topics: [{ topicId: 'lgs_math_exponents', correct: 4, wrong: 3, blank: 0 }],
  });
  return examId;
}

test('lists a row whose unquoted decimal comma shifts its columns', async () => {
  const { body } = await importResults(await createMathExam(), 'No,MAT Net,MAT D,MAT Y\n164,14,00,15,3');
  expect(body).toMatchObject({ importedCount: 0, errors: [{ lineNumber: 2, code: 'too_many_cells' }] });
});

test('a preview writes nothing', async () => {
  const examId = await createMathExam();
  await previewResults(examId, 'No,MAT D,MAT Y\n164,15,3');
  expect((await getResult(examId, '164')).status).toBe(404);
});

test.each([
  'Okul No;MAT D;MAT Y\n00164;15;3',
  'Soyad,Ad,Yanlış (Matematik),Doğru (Matematik)\nİNCE,DENİZ,3,15',
  'student_number,Mathematics correct,Mathematics wrong,Mathematics blank\n164,15,3,',
  'Numara,Matematik (20)\n,Doğru,Yanlış\n164,15,3',
])('reads the header of %j', async (content) => {
  const { body } = await previewResults(await createMathExam(), content);
  expect(body.rows).toMatchObject([{ student: { fullName: 'Deniz İnce' }, totalNet: 14 }]);
});

test('sets aside a student without any answer before matching', async () => {
  const { body } = await previewResults(await createMathExam(), 'No,MAT D,MAT Y\n9999,0,0');
  expect(body).toMatchObject({ importedCount: 0, emptyCount: 1, errors: [] });
});

test('imports an unmatched row for the student whom the admin chose', async () => {
  const examId = await createMathExam();
  const assignments = [{ lineNumber: 2, studentId: studentsByNumber['297'].id }];
  await importResults(examId, 'No,MAT D,MAT Y\n9999,15,3', { assignments });
  expect((await getResult(examId, '297')).body.totalNet).toBe(14);
});

test.each([
  ["uses the file's class rank for the student's class", '8/a', 7],
  ['ranks by net when the file names another class', '8-B', 1],
])('%s', async (_, className, expectedRank) => {
  const examId = await createMathExam();
  await importResults(examId, `No,Sınıf,MAT D,MAT Y,Sınıf Sırası\n164,${className},15,3,7`);
  expect((await getResult(examId, '164')).body.classRank).toBe(expectedRank);
});

describe('column mapping', () => {
  test.each([
    ['missing_identity', 'Kod,MAT D,MAT Y\n164,15,3'],
    ['unknown_columns', 'No,MAT D,MAT Y,Almanca D\n164,15,3,1'],
    ['unknown_columns', 'No,MAT D,MAT Y,MAT D\n164,5,3,5'],
    ['missing_field', 'No,MAT D\n164,15'],
    ['missing_section', 'No,Ad\n164,Deniz'],
    ['duplicate_field', 'No,Okul No,MAT D,MAT Y\n1,164,15,3'],
  ])('refuses a header with %s', async (code, content) => {
    expect(await importResults(await createMathExam(), content)).toMatchObject({
      status: 400,
      body: { code: 'unresolved_columns', details: { problems: [{ code }] } },
    });
  });

  test('is remembered for the next file with that header', async () => {
    const mapping = {
      fields: ['studentNumber', 'lgs_math.correct', 'lgs_math.wrong'],
      omittedSubjectIds: [],
    };
    await importResults(await createMathExam(), 'Kayıt,Cebir D,Cebir Y\n164,15,3', { mapping });
    const { body } = await importResults(await createMathExam(), 'KAYIT;CEBİR D;CEBİR Y\n201;9;0');
    expect(body.importedCount).toBe(1);
  });

  test('remembers a confirmed omission', async () => {
    const content = 'Öğr.No,MAT D,MAT Y\n201,15,3';
    const mapping = {
      fields: ['studentNumber', 'lgs_math.correct', 'lgs_math.wrong'],
      omittedSubjectIds: ['lgs_turkish'],
    };
    await importResults(await createExamWithResult(), content, { mapping });
    expect((await importResults(await createExamWithResult(), content)).body.importedCount).toBe(1);
  });

  test('is hidden from another institution in SQL', async () => {
    await admin.runSql(sql`insert into column_mappings values (${admin.institutionId}, 'hash', '{}')`);
    expect(await otherInstitution.admin.runSql(sql`select * from column_mappings`)).toEqual([]);
  });
});

describe('importing again', () => {
  const createMathFile = (counts: string) => `No,TÜR D,TÜR Y,MAT D,MAT Y\n164,,,${counts}`;

  test("replaces only the file's sections", async () => {
    const examId = await createExamWithResult();
    await importResults(examId, createMathFile('16,3'));
    expect((await getResult(examId, '164')).body.subjects).toMatchObject([{ net: 10 }, { net: 15 }]);
  });

  test('keeps an LGS session for which the file has only zeros', async () => {
    const examId = await createExamWithResult();
    await importResults(examId, 'No,TÜR D,TÜR Y,MAT D,MAT Y\n164,0,0,16,3\n201,0,0,9,0');
    expect((await getResult(examId, '164')).body.subjects).toMatchObject([{ net: 10 }, { net: 15 }]);
  });

  test('removes an LGS session that only other students of the file took', async () => {
    const examId = await createExamWithResult();
    await importResults(examId, 'No,TÜR D,TÜR Y,MAT D,MAT Y\n164,0,0,16,3\n201,5,0,9,0');
    expect((await getResult(examId, '164')).body.subjects).toMatchObject([{ subjectId: 'lgs_math' }]);
  });

  test('keeps the topic rows that still fit', async () => {
    const examId = await createExamWithResult();
    await importResults(examId, createMathFile('16,3'));
    expect((await getResult(examId, '164')).body.topics).toMatchObject([{ topicId: 'lgs_math_exponents' }]);
  });

  test('previews the old result beside the new one', async () => {
    const { body } = await previewResults(await createExamWithResult(), createMathFile('18,0'));
    expect(body.rows).toMatchObject([
      {
        previousTotalNet: 24,
        totalNet: 28,
        changedSubjects: [{ subjectId: 'lgs_math', previous: { correct: 15 }, next: { correct: 18 } }],
        droppedTopics: [{ topicId: 'lgs_math_exponents' }],
      },
    ]);
  });
});

describe('topic rows', () => {
  test('that cover part of a section join its stored result', async () => {
    const examId = await createExamWithResult();
    await importResults(examId, `${TOPIC_HEADER}\n164,Türkçe,Sözcükte Anlam,3,0,1`);
    expect((await getResult(examId, '164')).body.topics).toHaveLength(2);
  });

  test.each([
    ['count_mismatch', '201,Türkçe,Sözcükte Anlam,3,0,0'],
    ['topic_counts_exceed_subject', '164,Türkçe,Sözcükte Anlam,3,1,0'],
    ['unknown_topic', '164,Türkçe,Aruz Ölçüsü,3,0,0'],
    ['unknown_section', '164,Fen,Basınç,3,0,0'],
    ['duplicate_topic', '164,Türkçe,Sözcükte Anlam,3,0,0\n164,Türkçe,Sözcükte Anlam,2,0,0'],
  ])('report %s', async (code, rows) => {
    const { body } = await previewResults(await createExamWithResult(), `${TOPIC_HEADER}\n${rows}`);
    expect(body.errors[0]).toMatchObject({ lineNumber: 2, code });
  });
});

describe('refusals', () => {
  test.each([
    ['a truncated workbook', 400, 'unreadable_file', readSample('lgs-net-list.xlsx').subarray(0, 4000)],
    ['a NUL character', 400, 'unreadable_file', 'No,Ad,MAT D,MAT Y\n164,De\0niz,15,3'],
    ['a header without rows', 400, 'empty_file', 'No,MAT D,MAT Y'],
    ['a file above 10 MB', 413, 'too_large', Buffer.alloc(10 * 1024 * 1024 + 1, 'a')],
  ])('%s gives %i %s', async (_, status, code, content) => {
    expect(await importResults(await createMathExam(), content)).toMatchObject({ status, body: { code } });
  });

  test('a teacher cannot import', async () => {
    const teacher = await createTeacher([]);
    const response = await teacher.uploadFile('POST', `/exams/${await createMathExam()}/result-imports`, {
      name: 'results.csv',
      content: 'No',
    });
    expect(response.status).toBe(403);
  });

  test("a row cannot be assigned to another institution's student", async () => {
    const assignments = [{ lineNumber: 2, studentId: (await otherInstitution.createStudent()).id }];
    const response = await importResults(await createMathExam(), 'No,MAT D,MAT Y\n164,15,3', { assignments });
    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_reference' } });
  });
});
