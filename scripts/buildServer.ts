import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../apps/server');
const OUTPUT_DIRECTORY = path.join(SERVER_DIRECTORY, 'dist');

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  absWorkingDir: SERVER_DIRECTORY,
  entryPoints: [
    'src/main.ts',
    'src/cli/migrate.ts',
    'src/cli/createInstitution.ts',
    'src/modules/imports/spreadsheetProcess.ts',
  ],
  outdir: OUTPUT_DIRECTORY,
  entryNames: '[name]',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The core package is TypeScript source, so it is compiled in. Node loads every other package.
  alias: { '@netrota/core': '../../packages/core/src' },
  packages: 'external',
  sourcemap: true,
  sourcesContent: false,
  logLevel: 'info',
});
