import { createCompleteSubjects, createExam, createSubjectCounts, saveResult } from './examFactories';
import { createTestInstitution } from './peopleFactories';
import type { TestServer } from './testServer';

/** A complete LGS result whose total net is `mathNet` + 5. */
export const createCompleteResult = (mathNet: number) => ({ subjects: createCompleteSubjects(mathNet) });
export const createPartialResult = (mathNet: number) => ({
  subjects: [createSubjectCounts('lgs_math', mathNet)],
});

/** A class with a teacher and two students, Ada and Berk. */
export async function createTestClass(server: TestServer, examTrack: 'LGS' | 'YKS' = 'LGS') {
  const institution = await createTestInstitution(server);
  const schoolClass = await institution.createClass({ examTrack });
  const teacher = await institution.createTeacher([schoolClass]);
  const addStudent = (fullName: string, fields = {}) =>
    institution.createStudent({ classId: schoolClass.id, fullName, examTrack, ...fields });
  const students = [await addStudent('Ada Kaya'), await addStudent('Berk Çelik')];
  const path = `/classes/${schoolClass.id}/progress`;

  /** Creates the newest exam, with `results[i]` for `students[i]`. */
  async function addExam(results: object[], examFields = {}) {
    const examId = await createExam(institution.admin, examFields);
    for (const [index, result] of results.entries())
      await saveResult(institution.admin, examId, students[index], result);
    return examId;
  }

  const getReport = async (query = 'examType=LGS', user = teacher) =>
    (await user.get(`${path}?${query}`)).body;
  return { ...institution, schoolClass, teacher, students, path, addStudent, addExam, getReport };
}
