import { runCommand } from '../apps/server/src/cli/runCommand';
import { runCreateInstitution } from '../apps/server/src/cli/runCreateInstitution';
import { createAuthContext } from '../apps/server/src/modules/auth/secrets';
import { openDevDatabase } from './devDependencies';

runCommand(async () => {
  const dependencies = await openDevDatabase();
  console.log(await runCreateInstitution(createAuthContext(dependencies), process.argv.slice(2)));
  await dependencies.pools.close();
});
