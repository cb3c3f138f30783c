import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

export const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../apps/server');

/** Compiles `entryPoints` and the spreadsheet process into `apps/server/<outputDirectoryName>`. */
export async function compileServer(entryPoints: string[], outputDirectoryName: string): Promise<void> {
  const outputDirectory = path.join(SERVER_DIRECTORY, outputDirectoryName);
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    absWorkingDir: SERVER_DIRECTORY,
    entryPoints: [...entryPoints, 'src/modules/imports/spreadsheetProcess.ts'],
    outdir: outputDirectory,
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
  });
}
