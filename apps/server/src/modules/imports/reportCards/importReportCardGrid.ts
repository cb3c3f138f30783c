import type { ReportCardOutcome } from '@netrota/core/api/importReportCards';
import type { MatchingOptions } from '@netrota/core/api/importSchemas';
import { calculateAverageScore } from '@netrota/core/domain/reportCards';
import type { UserTransaction } from '../../../db/runUserTransaction';
import { saveReportCards } from '../../reportCards/saveReportCards';
import { mapTable, type ImportOptions } from '../columns/mapTable';
import type { Grid } from '../grid/grid';
import { listCandidates } from '../matching/listCandidates';
import { matchStudents } from '../matching/matchStudents';
import { convertRecords } from '../rows/convertRecords';
import { mergeRowErrors } from '../rows/rowErrors';
import { getHeaderCells } from '../rows/table';
import { proposeGradeField } from './gradeColumns';
import { readGradeRows } from './readGradeRows';
import { getStoredGrades, mergeGrades } from './storedGrades';

export async function importReportCardGrid(
  transaction: UserTransaction,
  termId: string,
  grid: Grid,
  options: ImportOptions<MatchingOptions>,
): Promise<ReportCardOutcome> {
  const { db, user } = transaction;
  const { table, summary } = await mapTable(
    transaction,
    grid,
    {
      target: { kind: 'reportCards' },
      labels: getHeaderCells(grid),
      proposeField: (label, columnIndex) => proposeGradeField(grid, label, columnIndex),
    },
    options,
  );
  const source = await readGradeRows(table);
  const gradedRecords = source.records.filter(({ grades }) => grades.length > 0);
  const matching = await matchStudents(gradedRecords, await listCandidates(transaction), options.assignments);
  const studentIds = matching.records.map(({ student }) => student.id);
  const storedGrades = await getStoredGrades(db, termId, studentIds);
  const { records: cards, errors } = await convertRecords(
    matching.records,
    ({ lineNumber, student, grades }) => ({
      lineNumber,
      student,
      studentId: student.id,
      ...mergeGrades(grades, storedGrades[student.id]),
    }),
  );
  if (!options.dryRun) await saveReportCards(db, { institutionId: user.institutionId, termId }, cards);

  return {
    table: summary,
    importedCount: cards.length,
    emptyCount: source.records.length - gradedRecords.length,
    errors: mergeRowErrors(source.errors, matching.errors, errors),
    rows: cards.map((card) => ({
      ...card,
      gradeCount: card.grades.length,
      averageScore: calculateAverageScore(card.grades),
    })),
    assignableStudents: matching.assignableStudents,
  };
}
