import type { TestProject } from 'vitest/node';
import { dropDatabase } from '../../../../dev/database';
import { openDevDatabase } from '../../../../dev/devDependencies';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = `netrota_test_${process.pid}`;
  const { pools } = await openDevDatabase(databaseName);
  await pools.close();
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
