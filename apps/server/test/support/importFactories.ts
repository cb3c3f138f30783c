import { keyBy, mapValues, pick } from 'es-toolkit';
import { createTestInstitution } from './peopleFactories';
import { readSample } from './spreadsheets';
import type { TestServer } from './testServer';

export const EXPECTED = JSON.parse(readSample('expected.json').toString());

/** An institution with the classes and students of the files in `dev/samples`. */
export async function createSampleInstitution(server: TestServer) {
  const institution = await createTestInstitution(server);
  const { admin } = institution;
  const classesByName = {};
  const studentsByNumber = {};
  for (const { className, ...student } of EXPECTED.students) {
    classesByName[className] ??= await institution.createClass({
      name: className,
      examTrack: student.examTrack,
    });
    studentsByNumber[student.studentNumber] = await institution.createStudent({
      ...student,
      classId: classesByName[className].id,
    });
  }

  const uploadResults = (examId: string, content: Uint8Array | string, options?: object, query = '') =>
    admin.uploadFile(
      'POST',
      `/exams/${examId}/result-imports${query}`,
      { name: 'results', content },
      options,
    );

  const getResult = (examId: string, studentNumber: string) =>
    admin.get(`/students/${studentsByNumber[studentNumber].id}/results/${examId}`);

  /** The exam's stored results, in the shape of `expected.json`. */
  async function getResults(examId: string) {
    const results = {};
    for (const studentNumber of Object.keys(studentsByNumber)) {
      const { status, body } = await getResult(examId, studentNumber);
      if (status === 404) continue;
      results[studentNumber] = {
        totalNet: body.totalNet,
        subjects: mapValues(
          keyBy(body.subjects, (row) => row.subjectId),
          (row) => pick(row, ['correct', 'wrong', 'blank', 'net']),
        ),
        topics: mapValues(
          keyBy(body.topics, (row) => row.topicId),
          (row) => pick(row, ['correct', 'wrong', 'blank']),
        ),
      };
    }
    return results;
  }

  return {
    ...institution,
    classesByName,
    studentsByNumber,
    getResult,
    getResults,
    importResults: uploadResults,
    previewResults: (examId: string, content: Uint8Array | string, options?: object) =>
      uploadResults(examId, content, options, '?dryRun=true'),
  };
}
