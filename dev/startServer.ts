import { openDevDatabase } from './devDependencies';
import { startDevServer } from './devServer';
import { runScript } from './runScript';
import { seedDatabaseOnce } from './seed/seedDatabase';
import { formatTestLogins } from './testLogins';

runScript(async () => {
  const dependencies = await openDevDatabase();
  await seedDatabaseOnce(dependencies);
  const server = await startDevServer(dependencies);
  console.log(`API: ${server.url}\n\n${formatTestLogins()}`);
});
