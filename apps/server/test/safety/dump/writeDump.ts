import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { dropDatabase, getDatabaseUrl } from '../../../../../dev/database';
import { openDevDatabase } from '../../../../../dev/devDependencies';
import { seedDatabaseOnce } from '../../../../../dev/seed/seedDatabase';
import { TEST_LOGINS } from '../../../../../dev/testLogins';
import { runCommand } from '../../../src/cli/runCommand';
import type { Dependencies } from '../../../src/dependencies';
import { requestPasswordReset } from '../../../src/modules/account/passwordChanges';
import { countTableRows } from '../support/countTableRows';
import { fillUnseededTables } from '../support/fillUnseededTables';

const DUMP_FILE = new URL('populated.sql', import.meta.url);
const DUMP_TIME = new Date('2027-01-08T09:00:00Z');

/** Keeps the test logins, their classes and their most recent rows. */
const SHRINK_SEED = `
  delete from users where id not in (select user_id from credentials);
  delete from exam_results using exams where exams.id = exam_id and date < '2027-01-01';
  delete from exams where date < '2027-01-01';
  delete from lessons where date < '2027-01-05';
  delete from study_programs where week_start < '2027-01-04';
  delete from classes where not exists (select from users where class_id = classes.id);
  delete from lessons where class_id is null`;

async function populateDatabase(dependencies: Dependencies): Promise<void> {
  const { ownerPool, ownerDb } = dependencies.pools;
  await seedDatabaseOnce(dependencies);
  await fillUnseededTables(dependencies);
  await requestPasswordReset(ownerDb, TEST_LOGINS.parent.email);
  // The job must be due on a machine whose clock is behind this one's.
  await ownerPool.query(`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => '2020-01-01')`);
  await ownerPool.query(SHRINK_SEED);
  for (const [tableName, rowCount] of Object.entries(await countTableRows(ownerPool))) {
    if (rowCount === 0) throw new Error(`table ${tableName} is empty; add a row in fillUnseededTables`);
  }
}

/** Leaves out what only psql, a newer PostgreSQL or the dumping login could run. */
function dumpDatabase(databaseName: string): string {
  const options = ['--no-owner', '--no-comments', '--rows-per-insert=1000'];
  return execFileSync('pg_dump', [...options, getDatabaseUrl(databaseName)], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
    .replaceAll(/^(\\(un)?restrict|SET transaction_timeout) .*\n/gm, '')
    .replaceAll(/^ALTER DEFAULT PRIVILEGES FOR ROLE \S+/gm, 'ALTER DEFAULT PRIVILEGES');
}

runCommand(async () => {
  const databaseName = `netrota_dump_${process.pid}`;
  const dependencies = await openDevDatabase(databaseName);
  try {
    await populateDatabase({ ...dependencies, clock: { getCurrentTime: () => DUMP_TIME } });
    writeFileSync(DUMP_FILE, dumpDatabase(databaseName));
    console.log(`Wrote ${DUMP_FILE.pathname}.`);
  } finally {
    await dependencies.pools.close();
    await dropDatabase(databaseName);
  }
});
