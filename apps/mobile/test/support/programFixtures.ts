import { createId, STUDENT } from './profiles';

const SQUARE_ROOTS = {
  subjectId: 'lgs_math',
  topicId: 'lgs_math_square_roots',
  topicName: 'Kareköklü İfadeler',
};

export const PRIORITY = {
  ...SQUARE_ROOTS,
  correct: 7,
  wrong: 9,
  blank: 4,
  examCount: 5,
  netLossPerExam: 3.2,
};

/** A pending task of the test clock's day, titled `Topic <index>`. */
export function createTask(index: number, fields = {}) {
  return {
    id: createId(index),
    day: '2027-01-08',
    subjectId: 'lgs_math',
    topicId: `topic-${index}`,
    topicName: `Topic ${index}`,
    kind: 'questions',
    targetQuestions: 30,
    note: null,
    status: 'pending',
    solved: null,
    changedAt: null,
    ...fields,
  };
}

export function createProgram(tasks = [], fields = {}) {
  return {
    id: createId(800),
    studentId: STUDENT.id,
    classId: STUDENT.classId,
    examTrack: 'LGS',
    authorId: createId(801),
    authorName: 'Selin Aydın',
    weekStart: '2027-01-04',
    version: 1,
    tasks,
    ...fields,
  };
}
