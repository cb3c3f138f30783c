import type { ResultOutcome } from '@netrota/core/api/imports';
import type { MatchingOptions, TableSummary } from '@netrota/core/api/importSchemas';
import type { UserTransaction } from '../../../db/runUserTransaction';
import { listTopicNames } from '../../answerKeys/keyFile/topicAliases';
import { lockExam } from '../../exams/queries';
import { mapTable, type ImportOptions } from '../columns/mapTable';
import type { Grid } from '../grid/grid';
import { createFieldProposer } from './createFieldProposer';
import { flattenHeader } from './flattenHeader';
import { saveGeneralAverages } from './generalAverages';
import { importResultRecords } from './importResultRecords';
import { readStudentRows } from './readStudentRows';
import { readTopicRows } from './readTopicRows';
import { listOtherSessionSubjectIds, removeSubjects } from './sessionFiles';

export async function importResultGrid(
  transaction: UserTransaction,
  examId: string,
  grid: Grid,
  options: ImportOptions<MatchingOptions>,
): Promise<ResultOutcome & { table: TableSummary }> {
  const { db } = transaction;
  const exam = await lockExam(db, examId);
  const labels = flattenHeader(grid);
  const proposeField = createFieldProposer(exam, labels);
  const { table, summary } = await mapTable(
    transaction,
    grid,
    { target: { kind: 'results', exam }, labels, proposeField },
    options,
  );
  const source = table.columnsByField.topic
    ? await readTopicRows(table, exam, await listTopicNames(transaction))
    : await readStudentRows(table, exam);
  const skippedSubjectIds = listOtherSessionSubjectIds(exam, source.records);
  const records = source.records.map((record) => removeSubjects(record, skippedSubjectIds));

  const outcome = await importResultRecords(transaction, exam, { ...source, records }, options);
  if (!options.dryRun && outcome.importedCount > 0)
    await saveGeneralAverages(db, exam, table, skippedSubjectIds);
  return { ...outcome, table: summary };
}
