import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { preview } from 'vite';
import { createDatabaseIfAbsent, dropDatabase } from '../../dev/database';
import { createDevDependencies, type DevDependencies } from '../../dev/devDependencies';
import { startDevServer } from '../../dev/devServer';
import { createPreviewConfig } from '../../dev/previewConfig';
import { createPhone, type Phone } from './phone';

/** Gives each test its own copy of the seeded database, API, worker and preview. */
export const test = baseTest.extend<{ backend: DevDependencies & { previewUrl: string }; phone: Phone }>({
  backend: async ({}, provideFixture) => {
    const databaseName = `netrota_e2e_${randomUUID().replaceAll('-', '')}`;
    await createDatabaseIfAbsent(databaseName, process.env.TEMPLATE_DATABASE_NAME);
    const dependencies = createDevDependencies(databaseName);
    const server = await startDevServer(dependencies, 0);
    const previewServer = await preview(
      createPreviewConfig({ apiUrl: server.url, host: '127.0.0.1', port: 0 }),
    );
    await provideFixture({ ...dependencies, previewUrl: previewServer.resolvedUrls.local[0] });
    await previewServer.close();
    await server.close();
    await dropDatabase(databaseName);
  },

  baseURL: ({ backend }, provideFixture) => provideFixture(backend.previewUrl),

  phone: async ({ page }, provideFixture) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provideFixture(createPhone(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
