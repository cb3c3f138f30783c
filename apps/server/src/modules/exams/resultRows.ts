import type { PublisherScore } from '@netrota/core/api/results';
import { findBySubject } from '@netrota/core/domain/answerKey';
import type { SectionMarks } from '@netrota/core/domain/markScoring';
import { calculateNet, calculateTotalNet, countQuestions, sumAnswerCounts } from '@netrota/core/domain/net';
import type { ResultCounts } from '@netrota/core/domain/resultValidation';
import { isPartialResult, selectTakenSections } from '@netrota/core/domain/takenSections';
import type { resultMarks } from '../../db/schema/answerKeys';
import type { examResults, resultScores, resultSubjects, resultTopics } from '../../db/schema/results';
import type { Student } from '../users/getVisibleStudent';
import type { StoredExam } from './queries';

export interface StudentResult extends ResultCounts {
  student: Pick<Student, 'id' | 'classId' | 'studyField'>;
  /** When omitted, the stored scores are kept. */
  scores?: PublisherScore[];
  /** The marks that were scored. Any other section keeps its stored marks only if its counts stay the same. */
  marks?: SectionMarks[];
}

interface ResultRows {
  result: typeof examResults.$inferInsert;
  subjects: (typeof resultSubjects.$inferInsert)[];
  topics: (typeof resultTopics.$inferInsert)[];
  scores: (typeof resultScores.$inferInsert)[];
  marks: (typeof resultMarks.$inferInsert)[];
}

/** The counts that are stored: the sections that the student took, and their topics that have questions. */
export function selectTakenCounts(exam: StoredExam, result: StudentResult): ResultCounts {
  const subjects = selectTakenSections(result.subjects, exam.type, result.student.studyField);
  const topics = result.topics.filter(
    (topic) => countQuestions(topic) > 0 && findBySubject(subjects, topic.subjectId),
  );
  return { subjects, topics };
}

export function createResultRows(exam: StoredExam, result: StudentResult): ResultRows {
  const { student, scores = [], marks = [] } = result;
  const key = { institutionId: exam.institutionId, examId: exam.id, studentId: student.id };
  const { subjects, topics } = selectTakenCounts(exam, result);
  const takenSubjectIds = subjects.map((subject) => subject.subjectId);
  // Each literal starts with a named property: on Node 20, one that starts with a spread is about five times slower.
  return {
    result: {
      classId: student.classId,
      totalNet: calculateTotalNet(subjects, exam.type),
      isPartial: isPartialResult(takenSubjectIds, exam.type, student.studyField),
      ...key,
      ...sumAnswerCounts(subjects),
    },
    subjects: subjects.map((subject) => ({
      questionCount: countQuestions(subject),
      net: calculateNet(subject, exam.type),
      ...key,
      ...subject,
    })),
    topics: topics.map((topic) => ({ net: calculateNet(topic, exam.type), ...key, ...topic })),
    scores: scores.map(({ scoreType, ...values }) => ({ scoreType, ...key, ...values })),
    marks: marks.map(({ subjectId, ...values }) => ({ subjectId, ...key, ...values })),
  };
}
