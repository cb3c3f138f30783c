import { dropDatabase, getDevDatabaseName } from './database';
import { openDevDatabase } from './devDependencies';
import { runScript } from './runScript';
import { seedDatabaseOnce } from './seed/seedDatabase';

runScript(async () => {
  await dropDatabase(getDevDatabaseName());
  const dependencies = await openDevDatabase();
  await seedDatabaseOnce(dependencies);
  await dependencies.pools.close();
  console.log(`Recreated and seeded the database ${getDevDatabaseName()}.`);
});
