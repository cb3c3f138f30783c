import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // A zone behind UTC exposes code that reads the process's zone instead of Turkey's.
    env: { TZ: 'America/Los_Angeles' },
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['packages/core/test/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['apps/server/test/**/*.test.ts'],
          globalSetup: 'apps/server/test/support/globalSetup.ts',
        },
      },
    ],
  },
});
