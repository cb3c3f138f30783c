import { chunk, differenceBy, groupBy } from 'es-toolkit';
import type { ResultChange } from '@netrota/core/api/imports';
import { findBySubject, type KeySection } from '@netrota/core/domain/answerKey';
import { findMissingKeyPart, scoreSheet, type SectionMarks } from '@netrota/core/domain/markScoring';
import type { UserTransaction } from '../../db/runUserTransaction';
import { ApiError } from '../../http/ApiError';
import type { StoredExam } from '../exams/queries';
import { selectTakenCounts, type StudentResult } from '../exams/resultRows';
import { getStoredResults } from '../exams/storedResults';
import { listCandidates, type Candidate } from '../imports/matching/listCandidates';
import { previewResult } from '../imports/results/previewResult';
import { isSectionEqual, listStoredMarks } from './storedMarks';

// Other requests run between two batches.
const STUDENTS_PER_BATCH = 250;

interface RescoredResult {
  result: StudentResult;
  change: ResultChange;
  /** The sections whose counts or topic rows differ from the stored ones. */
  changedSubjectIds: string[];
}

function assertKeyCoversMarks(key: KeySection[], sectionMarks: SectionMarks): void {
  const { subjectId } = sectionMarks;
  const section = findBySubject(key, subjectId);
  const missingPart = section ? findMissingKeyPart(section, sectionMarks) : 'section';
  if (missingPart) {
    throw new ApiError('answer_key_in_use', `stored marks of ${subjectId} need the key's ${missingPart}`, {
      subjectId,
    });
  }
}

async function rescoreBatch(
  { db }: UserTransaction,
  exam: StoredExam,
  key: KeySection[],
  students: Candidate[],
): Promise<RescoredResult[]> {
  const storedMarks = await listStoredMarks(
    db,
    exam.id,
    students.map(({ id }) => id),
  );
  for (const sectionMarks of storedMarks) assertKeyCoversMarks(key, sectionMarks);
  const sheets = groupBy(storedMarks, (row) => row.studentId);
  const storedResults = await getStoredResults(db, exam.id, Object.keys(sheets));

  return students.flatMap((student) => {
    const marks = sheets[student.id];
    if (!marks) return [];
    const stored = storedResults[student.id];
    const scored = scoreSheet(marks, key, exam.type);
    const result = {
      student,
      marks,
      subjects: [...scored.subjects, ...differenceBy(stored?.subjects ?? [], marks, (row) => row.subjectId)],
      topics: [...scored.topics, ...differenceBy(stored?.topics ?? [], marks, (row) => row.subjectId)],
    };
    const counts = selectTakenCounts(exam, result);
    const changedSubjectIds = exam.sections
      .map(({ subjectId }) => subjectId)
      .filter((subjectId) => !isSectionEqual(subjectId, stored, counts));
    if (changedSubjectIds.length === 0) return [];
    // Topic rows follow the key, so none of them is lost data.
    const change = { student, ...previewResult(exam, result, stored), droppedTopics: [] };
    return { result, change, changedSubjectIds };
  });
}

/** Scores the exam's stored marks with `key`, and returns the results that differ. It writes nothing. */
export async function rescoreResults(
  transaction: UserTransaction,
  exam: StoredExam,
  key: KeySection[],
): Promise<RescoredResult[]> {
  const rescoredResults: RescoredResult[] = [];
  for (const students of chunk(await listCandidates(transaction, exam.id), STUDENTS_PER_BATCH)) {
    rescoredResults.push(...(await rescoreBatch(transaction, exam, key, students)));
  }
  return rescoredResults;
}
