import { createServer } from 'vite';
import { runCommand } from '../apps/server/src/cli/runCommand';
import { DEV_HOST, openDevDatabase } from './devDependencies';
import { startDevServer } from './devServer';
import { createPreviewConfig } from './previewConfig';
import { seedDatabaseOnce } from './seed/seedDatabase';
import { formatTestLogins } from './testLogins';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);

runCommand(async () => {
  const dependencies = await openDevDatabase();
  await seedDatabaseOnce(dependencies);
  const server = await startDevServer(dependencies);
  const preview = await createServer(
    createPreviewConfig({ apiUrl: server.url, host: DEV_HOST, port: PREVIEW_PORT }),
  );
  const { resolvedUrls } = await preview.listen();
  const previewUrl = resolvedUrls?.local[0] ?? resolvedUrls?.network[0];
  console.log(`Preview: ${previewUrl}\nAPI:     ${server.url}\n\n${formatTestLogins()}`);
});
