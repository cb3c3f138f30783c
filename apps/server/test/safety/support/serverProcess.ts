import { runOnce } from 'graphile-worker';
import { createDevDependencies } from '../../../../../dev/devDependencies';
import { buildApp } from '../../../src/app';
import { createWorkerOptions } from '../../../src/jobs/worker';

const [databaseName, currentTime] = process.argv.slice(2);
const clock = { getCurrentTime: () => new Date(currentTime) };
const dependencies = { ...createDevDependencies(databaseName), clock };
const app = await buildApp(dependencies);

process.on('disconnect', () => process.exit());
process.on('message', async () => {
  await runOnce(createWorkerOptions(dependencies));
  process.send(dependencies.outbox.messages.splice(0));
});
process.send(await app.listen({ host: '127.0.0.1', port: 0 }));
