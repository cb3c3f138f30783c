import { build } from 'vite';
import { dropDatabase } from '../../dev/database';
import { openDevDatabase } from '../../dev/devDependencies';
import { createPreviewConfig } from '../../dev/previewConfig';
import { seedDatabaseOnce } from '../../dev/seed/seedDatabase';

async function createSeededTemplate(databaseName: string) {
  const dependencies = await openDevDatabase(databaseName);
  await seedDatabaseOnce(dependencies);
  await dependencies.pools.close();
}

export default async function prepareRun() {
  const databaseName = `netrota_e2e_${process.pid}`;
  process.env.TEMPLATE_DATABASE_NAME = databaseName;
  await Promise.all([createSeededTemplate(databaseName), build(createPreviewConfig())]);
  return () => dropDatabase(databaseName);
}
