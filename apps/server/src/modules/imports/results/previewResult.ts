import { differenceBy } from 'es-toolkit';
import type { ResultPreview } from '@netrota/core/api/imports';
import { COUNT_MEASURES } from '@netrota/core/domain/importFields';
import { calculateTotalNet } from '@netrota/core/domain/net';
import type { ResultCounts } from '@netrota/core/domain/resultValidation';
import { selectTakenSections, type SubjectCounts } from '@netrota/core/domain/takenSections';
import type { StoredExam } from '../../exams/queries';
import type { StudentResult } from '../../exams/resultRows';

function listChangedSubjects(
  exam: StoredExam,
  storedSubjects: SubjectCounts[],
  subjects: SubjectCounts[],
): ResultPreview['changedSubjects'] {
  return exam.sections
    .map(({ subjectId }) => ({
      subjectId,
      previous: storedSubjects.find((subject) => subject.subjectId === subjectId) ?? null,
      next: subjects.find((subject) => subject.subjectId === subjectId) ?? null,
    }))
    .filter(({ previous, next }) =>
      COUNT_MEASURES.some((measure) => previous?.[measure] !== next?.[measure]),
    );
}

/** Describes `result` as it would be saved, beside the `stored` result that it replaces. */
export function previewResult(
  exam: StoredExam,
  result: StudentResult,
  stored: ResultCounts | undefined,
): Omit<ResultPreview, 'lineNumber' | 'student'> {
  const subjects = selectTakenSections(result.subjects, exam.type, result.student.studyField);
  return {
    totalNet: calculateTotalNet(subjects, exam.type),
    previousTotalNet: stored ? calculateTotalNet(stored.subjects, exam.type) : null,
    changedSubjects: stored ? listChangedSubjects(exam, stored.subjects, subjects) : [],
    droppedTopics: differenceBy(stored?.topics ?? [], result.topics, (topic) => topic.topicId),
  };
}
