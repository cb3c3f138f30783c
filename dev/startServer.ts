import { runCommand } from '../apps/server/src/cli/runCommand';
import { openDevDatabase } from './devDependencies';
import { startDevServer } from './devServer';
import { seedDatabaseOnce } from './seed/seedDatabase';
import { formatTestLogins } from './testLogins';

runCommand(async () => {
  const dependencies = await openDevDatabase();
  await seedDatabaseOnce(dependencies);
  const server = await startDevServer(dependencies);
  console.log(`API: ${server.url}\n\n${formatTestLogins()}`);
});
