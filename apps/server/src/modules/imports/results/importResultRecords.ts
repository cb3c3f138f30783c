import type { ResultOutcome } from '@netrota/core/api/imports';
import type { MatchingOptions } from '@netrota/core/api/importSchemas';
import type { PublisherScore } from '@netrota/core/api/results';
import { hasAnswers } from '@netrota/core/domain/takenSections';
import type { UserTransaction } from '../../../db/runUserTransaction';
import type { StoredExam } from '../../exams/queries';
import { saveResults } from '../../exams/saveResults';
import { getStoredResults } from '../../exams/storedResults';
import type { ImportOptions } from '../columns/mapTable';
import { listCandidates } from '../matching/listCandidates';
import { matchStudents, type Matched } from '../matching/matchStudents';
import { convertRecords, type RecordSet } from '../rows/convertRecords';
import { getClassKey } from '../rows/identity';
import { mergeRowErrors } from '../rows/rowErrors';
import { mergeResult } from './mergeResult';
import { previewResult } from './previewResult';
import type { ResultRecord } from './resultRecord';

/** The file's class rank holds only if the file's class is the student's. */
function selectScores({ scores, identity, student }: Matched<ResultRecord>): PublisherScore[] | undefined {
  const isSameClass =
    identity.className &&
    student.className &&
    getClassKey(identity.className) === getClassKey(student.className);
  return isSameClass ? scores : scores?.map((score) => ({ ...score, classRank: null }));
}

/** Matches, previews and, unless `dryRun` is set, saves the records of any file format. The caller holds `lockExam`. */
export async function importResultRecords(
  transaction: UserTransaction,
  exam: StoredExam,
  source: RecordSet<ResultRecord>,
  { assignments, dryRun }: ImportOptions<Pick<MatchingOptions, 'assignments'>>,
): Promise<ResultOutcome> {
  const answeredRecords = source.records.filter(
    ({ subjects, topics }) => subjects.some(hasAnswers) || topics.some(hasAnswers),
  );
  const matching = await matchStudents(
    answeredRecords,
    await listCandidates(transaction, exam.id),
    assignments,
  );
  const studentIds = matching.records.map(({ student }) => student.id);
  const storedResults = await getStoredResults(transaction.db, exam.id, studentIds);

  const { records: merges } = await convertRecords(matching.records, (record) => {
    const { lineNumber, student } = record;
    const { result: counts, errors } = mergeResult(record, exam.sections, storedResults[student.id]);
    const result = counts && { student, scores: selectScores(record), marks: record.marks, ...counts };
    const row =
      result && dryRun
        ? { lineNumber, student, ...previewResult(exam, result, storedResults[student.id]) }
        : null;
    return { result, row, errors };
  });
  const results = merges.flatMap(({ result }) => result ?? []);
  if (!dryRun && results.length > 0) await saveResults(transaction, exam, results);

  return {
    importedCount: results.length,
    emptyCount: source.records.length - answeredRecords.length,
    errors: mergeRowErrors(
      source.errors,
      matching.errors,
      merges.flatMap(({ errors }) => errors),
    ),
    rows: merges.flatMap(({ row }) => row ?? []),
    assignableStudents: matching.assignableStudents,
  };
}
