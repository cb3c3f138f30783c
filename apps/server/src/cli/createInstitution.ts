import { systemClock } from '../adapters/systemClock';
import { readConfig } from '../config/readConfig';
import { serverConfigSchema } from '../config/serverConfig';
import { assertDatabaseMigrated } from '../db/migrateDatabase';
import { createPools } from '../db/pools';
import { createLogger } from '../logger';
import { runCommand } from './runCommand';
import { runCreateInstitution } from './runCreateInstitution';

runCommand(async () => {
  const config = readConfig(serverConfigSchema.pick({ DATABASE_URL: true, TOKEN_SECRET: true }), process.env);
  const pools = createPools(config.DATABASE_URL, createLogger('error'));
  await assertDatabaseMigrated(pools);
  const context = { db: pools.ownerDb, tokenSecret: config.TOKEN_SECRET, now: systemClock.getCurrentTime() };
  console.log(await runCreateInstitution(context, process.argv.slice(2)));
  await pools.close();
});
