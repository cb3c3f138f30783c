import { runCommand } from '../apps/server/src/cli/runCommand';
import { dropDatabase, getDevDatabaseName } from './database';
import { openDevDatabase } from './devDependencies';
import { seedDatabaseOnce } from './seed/seedDatabase';

runCommand(async () => {
  await dropDatabase(getDevDatabaseName());
  const dependencies = await openDevDatabase();
  await seedDatabaseOnce(dependencies);
  await dependencies.pools.close();
  console.log(`Recreated and seeded the database ${getDevDatabaseName()}.`);
});
