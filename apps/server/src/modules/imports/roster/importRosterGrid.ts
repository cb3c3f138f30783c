import type { RosterOptions, RosterOutcome } from '@netrota/core/api/importRoster';
import type { UserTransaction } from '../../../db/runUserTransaction';
import { mapTable, type ImportOptions } from '../columns/mapTable';
import type { Grid } from '../grid/grid';
import { mergeRowErrors } from '../rows/rowErrors';
import { getHeaderCells } from '../rows/table';
import { planRoster } from './planRoster';
import { readRosterRows } from './readRosterRows';
import { proposeRosterField } from './rosterColumns';
import { lockRoster, saveRoster } from './rosterQueries';

export async function importRosterGrid(
  transaction: UserTransaction,
  grid: Grid,
  options: ImportOptions<RosterOptions>,
): Promise<RosterOutcome> {
  const { db, user } = transaction;
  const { table, summary } = await mapTable(
    transaction,
    grid,
    { target: { kind: 'roster' }, labels: getHeaderCells(grid), proposeField: proposeRosterField },
    options,
  );
  const source = await readRosterRows(table);
  const emails = source.records
    .flatMap(({ student, parents }) => [student, ...parents])
    .flatMap(({ email }) => email ?? []);
  const stored = await lockRoster(db, user.institutionId, emails);
  const { changes, rows, errors } = await planRoster(stored, source.records, options.classes);
  if (!options.dryRun) await saveRoster(db, changes);
  return {
    table: summary,
    importedCount: rows.length,
    errors: mergeRowErrors(source.errors, errors),
    rows,
    newClasses: changes.newClasses,
    newStudentCount: changes.newUsers.filter(({ role }) => role === 'student').length,
    newParentCount: changes.newUsers.filter(({ role }) => role === 'parent').length,
  };
}
