import type { OpticalFileSummary, ResultOptions, ResultOutcome } from '@netrota/core/api/imports';
import { selectUsableSections } from '@netrota/core/domain/answerKeyValidation';
import type { UserTransaction } from '../../../db/runUserTransaction';
import { ApiError } from '../../../http/ApiError';
import { lockExam } from '../../exams/queries';
import type { ImportOptions } from '../../imports/columns/mapTable';
import { importResultRecords } from '../../imports/results/importResultRecords';
import { getStoredKey } from '../storedKey';
import { createSheetFormat } from './createSheetFormat';
import { summarizeLines, type OpticalLine } from './opticalLines';
import { readSheets } from './readSheets';
import { getLayout } from './storedLayouts';

const EMPTY_OUTCOME: ResultOutcome = {
  importedCount: 0,
  emptyCount: 0,
  errors: [],
  rows: [],
  assignableStudents: [],
};

/** Without `opticalLayout`, a preview returns only the sample lines from which the admin chooses or defines one. */
export async function importOpticalLines(
  transaction: UserTransaction,
  examId: string,
  lines: OpticalLine[],
  options: ImportOptions<ResultOptions & { opticalLayout?: string }>,
): Promise<ResultOutcome & { opticalFile: OpticalFileSummary }> {
  const exam = await lockExam(transaction.db, examId);
  const opticalFile = summarizeLines(lines);
  if (!options.opticalLayout) {
    if (options.dryRun) return { ...EMPTY_OUTCOME, opticalFile };
    throw new ApiError('optical_layout_required', 'a fixed-width file needs the opticalLayout parameter');
  }
  const layout = await getLayout(transaction, options.opticalLayout);
  const key = selectUsableSections(await getStoredKey(transaction.db, examId), exam.sections);
  const source = await readSheets(lines, createSheetFormat(layout.fields, exam, key), options.booklets);
  return { ...(await importResultRecords(transaction, exam, source, options)), opticalFile };
}
