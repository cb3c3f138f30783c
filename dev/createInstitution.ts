import { runCreateInstitution } from '../apps/server/src/cli/runCreateInstitution';
import { createAuthContext } from '../apps/server/src/modules/auth/secrets';
import { openDevDatabase } from './devDependencies';
import { runScript } from './runScript';

runScript(async () => {
  const dependencies = await openDevDatabase();
  console.log(await runCreateInstitution(createAuthContext(dependencies), process.argv.slice(2)));
  await dependencies.pools.close();
});
