import { describe, expect, test } from 'vitest';
import { BUILT_IN_TOPICS, listSubjects } from '@netrota/core/domain/curriculum';
import { resultScores } from '../../src/db/schema/results';
import {
  createCompleteSubjects,
  createExam,
  createSubjectCounts,
  saveResult,
} from '../support/examFactories';
import { createTestInstitution } from '../support/peopleFactories';
import { readPdfPages } from '../support/readPdfPages';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

/** A class whose students each have 15 net in one exam. */
async function createExamClass({
  names = ['Çağla Işık'],
  ...examFields
}: { names?: string[] } & Record<string, unknown> = {}) {
  const institution = await createTestInstitution(server);
  const { admin } = institution;
  const { id: classId } = await institution.createClass();
  const examId = await createExam(admin, examFields);
  const students = [];
  for (const fullName of names) {
    const student = await institution.createStudent({ classId, fullName });
    await saveResult(admin, examId, student, { subjects: createCompleteSubjects(10) });
    students.push(student);
  }
  const [student] = students;
  const studentPath = `/students/${student.id}/results/${examId}/pdf`;
  const classPath = `/classes/${classId}/results/${examId}/pdf`;
  return { ...institution, classId, examId, student, studentPath, classPath };
}

describe("a student's file", () => {
  test.each([
    ['the name in Turkish letters', 'Çağla Işık'],
    ['the total net', 'Toplam net 15,00'],
    ["a subject's counts and net", 'Matematik 10 0 10 10,00'],
  ])('shows %s', async (_, expectedText) => {
    const { student, studentPath } = await createExamClass();
    const [page] = await readPdfPages(await student.get(studentPath));
    expect(page).toContain(expectedText);
  });

  test("is in the reader's language", async () => {
    const { student, studentPath, createParent } = await createExamClass();
    const parent = await createParent([student], { locale: 'en' });
    const [page] = await readPdfPages(await parent.get(studentPath));
    expect(page).toContain('Mathematics 10 0 10 10.00');
  });

  test('shows a negative net', async () => {
    const { admin, examId, student, studentPath } = await createExamClass();
    await saveResult(admin, examId, student, { subjects: [createSubjectCounts('lgs_math', 0, 9)] });
    const [page] = await readPdfPages(await student.get(studentPath));
    expect(page).toContain('Matematik 0 9 11 −3,00');
  });

  test('continues a long topic list on further pages without losing a topic', async () => {
    const { admin, createStudent } = await createTestInstitution(server);
    const student = await createStudent({ examTrack: 'YKS' });
    const examId = await createExam(admin, { type: 'TYT' });
    const subjects = listSubjects('TYT').map(({ id, questionCount }) =>
      createSubjectCounts(id, questionCount),
    );
    const topics = subjects.flatMap(({ subjectId, correct }) =>
      BUILT_IN_TOPICS.filter((topic) => topic.subjectId === subjectId).slice(0, correct),
    );
    await saveResult(admin, examId, student, {
      subjects,
      topics: topics.slice(0, 80).map(({ id }) => ({ topicId: id, correct: 1, wrong: 0, blank: 0 })),
    });
    const pages = await readPdfPages(await student.get(`/students/${student.id}/results/${examId}/pdf`));
    expect(pages.join(' ').match(/%100/g)).toHaveLength(80);
  });
});

describe("a class's file", () => {
  test('starts a page for each student, in Turkish alphabetical order', async () => {
    const { admin, classPath } = await createExamClass({ names: ['Zeynep Ak', 'Çağla Işık'] });
    expect(await readPdfPages(await admin.get(classPath))).toEqual([
      expect.stringContaining('Çağla Işık'),
      expect.stringContaining('Zeynep Ak'),
    ]);
  });

  test('leaves out a student without a result', async () => {
    const { admin, classId, classPath, createStudent } = await createExamClass();
    await createStudent({ classId });
    expect(await readPdfPages(await admin.get(classPath))).toHaveLength(1);
  });

  test('is refused when no student has a result', async () => {
    const { admin, classId } = await createExamClass();
    const response = await admin.get(`/classes/${classId}/results/${await createExam(admin)}/pdf`);
    expect(response).toMatchObject({ status: 409, body: { code: 'report_has_no_results' } });
  });
});

describe("an admin's copy shows only what the family may see", () => {
  test.each([true, false])('the class rank follows ranksPublished: %s', async (ranksPublished) => {
    const { admin, classPath } = await createExamClass({ ranksPublished });
    const [page] = await readPdfPages(await admin.get(classPath));
    expect(page.includes('Sınıf sıralaması')).toBe(ranksPublished);
  });

  test.each([true, false])("the publisher's rank follows ranksPublished: %s", async (ranksPublished) => {
    const {
      id: institutionId,
      admin,
      examId,
      student,
      studentPath,
    } = await createExamClass({ ranksPublished });
    await server.db
      .insert(resultScores)
      .values({ institutionId, examId, studentId: student.id, scoreType: 'LGS', generalRank: 3208 });
    const [page] = await readPdfPages(await admin.get(studentPath));
    expect(page.includes('3.208')).toBe(ranksPublished);
  });

  test.each([
    [4, false],
    [5, true],
  ])('a class average over %i results is shown: %s', async (resultCount, isShown) => {
    const { admin, studentPath } = await createExamClass({ names: Array(resultCount).fill('Ali Can') });
    const [page] = await readPdfPages(await admin.get(studentPath));
    expect(page.includes('Sınıf ort')).toBe(isShown);
  });

  test('an unpublished exam is refused', async () => {
    const { admin, studentPath } = await createExamClass({ published: false });
    expect(await admin.get(studentPath)).toMatchObject({
      status: 409,
      body: { code: 'report_exam_unpublished' },
    });
  });
});
