import { expect } from 'vitest';
import { createTestInstitution } from './peopleFactories';
import type { TestServer } from './testServer';

/** Both are after the test clock's initial time. */
export const OPENS_AT = '2027-01-09T09:00:00.000Z';
export const DUE_AT = '2027-01-10T18:00:00.000Z';

export const QUESTION_FIELDS = {
  subjectId: 'lgs_math',
  topicId: 'lgs_math_square_roots',
  stem: '√49 kaçtır?',
  options: ['6', '7', '8'],
  correctIndex: 1,
};

/** Creates an institution with a class of two students, its teacher, and factories that act as that teacher. */
export async function createQuizFixture(server: TestServer) {
  const institution = await createTestInstitution(server);
  const taughtClass = await institution.createClass();
  const teacher = await institution.createTeacher([taughtClass]);
  const student = await institution.createStudent({ classId: taughtClass.id, fullName: 'Ada Kaya' });
  const classmate = await institution.createStudent({ classId: taughtClass.id, fullName: 'Berk Çelik' });

  async function createResource(path: string, body: object): Promise<string> {
    const response = await teacher.post(path, body);
    expect(response.body).toEqual({ id: expect.any(String) });
    return response.body.id;
  }

  function createQuestion(fields = {}) {
    return createResource('/questions', { ...QUESTION_FIELDS, ...fields });
  }

  /** By default the quiz is open, is assigned to `student`, and has the correct answers `[0, 1, 2]`. */
  async function createQuizFields(fields = {}) {
    const questionIds = await Promise.all([0, 1, 2].map((correctIndex) => createQuestion({ correctIndex })));
    return {
      title: 'Karekök Testi',
      questionIds,
      assigneeIds: [student.id],
      opensAt: '2027-01-08T08:00:00Z',
      dueAt: DUE_AT,
      ...fields,
    };
  }

  async function createQuiz(fields = {}) {
    return createResource('/quizzes', await createQuizFields(fields));
  }

  return {
    institution,
    taughtClass,
    teacher,
    student,
    classmate,
    createQuestion,
    createQuizFields,
    createQuiz,
  };
}
