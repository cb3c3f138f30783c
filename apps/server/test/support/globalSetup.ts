import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { dropDatabase } from '../../../../dev/database';
import { openDevDatabase } from '../../../../dev/devDependencies';
import { compileServer, SERVER_DIRECTORY } from '../../../../scripts/compileServer';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
    spreadsheetProcessFile: string;
  }
}

/** Each upload forks this module, and it starts several times faster compiled than through tsx. */
async function compileSpreadsheetProcess(project: TestProject) {
  // Not in build/ or dist/, which a concurrent benchmark or release build deletes.
  const outputDirectoryName = `test-results/${process.pid}`;
  await compileServer([], outputDirectoryName);
  const outputDirectory = path.join(SERVER_DIRECTORY, outputDirectoryName);
  project.provide('spreadsheetProcessFile', path.join(outputDirectory, 'spreadsheetProcess.js'));
  return () => rm(outputDirectory, { recursive: true });
}

async function createTemplateDatabase(project: TestProject) {
  const databaseName = `netrota_test_${process.pid}`;
  const { pools } = await openDevDatabase(databaseName);
  await pools.close();
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}

export default async function setUpTests(project: TestProject) {
  const teardowns = await Promise.all([compileSpreadsheetProcess(project), createTemplateDatabase(project)]);
  return () => Promise.all(teardowns.map((runTeardown) => runTeardown()));
}
