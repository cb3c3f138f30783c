import { readConfig } from '../config/readConfig';
import { serverConfigSchema } from '../config/serverConfig';
import { migrateDatabase } from '../db/migrateDatabase';
import { createPools } from '../db/pools';
import { createLogger } from '../logger';
import { runCommand } from './runCommand';

runCommand(async () => {
  const config = readConfig(serverConfigSchema.pick({ DATABASE_URL: true }), process.env);
  const pools = createPools(config.DATABASE_URL, createLogger('error'));
  await migrateDatabase(pools);
  await pools.close();
  console.log('The database is up to date.');
});
