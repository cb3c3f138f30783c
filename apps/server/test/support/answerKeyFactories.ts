import { expect } from 'vitest';
import { createExam } from './examFactories';
import { createSampleInstitution } from './importFactories';
import type { TestServer } from './testServer';

/** A question per letter of `answers`. `changes` holds further fields by question number. */
export function createKeySection(subjectId: string, answers: string, changes: Record<number, object> = {}) {
  const questions = [...answers].map((answer, index) => ({
    number: index + 1,
    bookletBNumber: null,
    answer,
    topicId: null,
    cancellation: null,
    ...changes[index + 1],
  }));
  return { subjectId, hasAlternativeBlock: false, questions };
}

/** Four questions on exponents with the answers ABCD. Booklet B has them in reverse order. */
export function createMathSection(changes: Record<number, object> = {}) {
  const fields = [1, 2, 3, 4].map((number) => [
    number,
    { bookletBNumber: 5 - number, topicId: 'lgs_math_exponents', ...changes[number] },
  ]);
  return createKeySection('lgs_math', 'ABCD', Object.fromEntries(fields));
}

/** A fixed-width line with each text at its offset. */
export function formatLine(textsByOffset: Record<number, string>) {
  return Object.entries(textsByOffset).reduce(
    (line, [offset, text]) => line.padEnd(Number(offset)) + text,
    '',
  );
}

/** A line of form 7108 with marks in mathematics only. */
export function formatMathLine(studentNumber: string, booklet: string, marks: string) {
  return formatLine({ 10: studentNumber.padStart(5, '0'), 50: booklet, 131: marks });
}

/** The sample institution, with a factory of exams that have request methods for their key and sheets. */
export async function createOpticalInstitution(server: TestServer) {
  const institution = await createSampleInstitution(server);
  const { admin, studentsByNumber } = institution;

  async function createKeyedExam(key: ReturnType<typeof createKeySection>[], fields = {}) {
    const sections = key.map(({ subjectId, questions, hasAlternativeBlock }) => ({
      subjectId,
      questionCount: questions.length / (hasAlternativeBlock ? 2 : 1),
    }));
    const id = await createExam(admin, { sections: key.length > 0 ? sections : undefined, ...fields });
    const keyPath = `/exams/${id}/answer-key`;
    const getAnswersPath = (studentNumber: string) =>
      `/students/${studentsByNumber[studentNumber].id}/results/${id}/answers`;
    expect(await admin.put(keyPath, { sections: key })).toMatchObject({ status: 200 });
    return {
      id,
      keyPath,
      getAnswersPath,
      getKey: async () => (await admin.get(keyPath)).body.sections,
      saveKey: (newKey: object[], query = '') => admin.put(keyPath + query, { sections: newKey }),
      importKey: (content: Uint8Array | string, options?: object, query = '') =>
        admin.uploadFile('PUT', `${keyPath}/file${query}`, { name: 'key', content }, options),
      importSheets: (content: Uint8Array | string, query = '?opticalLayout=7108', options?: object) =>
        admin.uploadFile(
          'POST',
          `/exams/${id}/result-imports${query}`,
          { name: 'scan.dat', content },
          options,
        ),
      getResults: () => institution.getResults(id),
      getSubjects: async (studentNumber: string) =>
        (await institution.getResult(id, studentNumber)).body.subjects,
      getAnswers: async (studentNumber: string) =>
        (await admin.get(getAnswersPath(studentNumber))).body.sections,
    };
  }

  /** An exam with `createMathSection`'s key and a booklet A sheet for each student number. */
  async function createScoredExam(marksByNumber: Record<string, string>, fields = {}) {
    const exam = await createKeyedExam([createMathSection()], fields);
    const lines = Object.entries(marksByNumber).map(([studentNumber, marks]) =>
      formatMathLine(studentNumber, 'A', marks),
    );
    expect((await exam.importSheets(lines.join('\n'))).body).toMatchObject({ importedCount: lines.length });
    return exam;
  }

  return { ...institution, createKeyedExam, createScoredExam };
}
