import { onTestFinished } from 'vitest';
import { buildApp, type AppOptions } from '../../src/app';
import type { Dependencies } from '../../src/dependencies';

/** Builds an API that lives for the current test. */
export async function buildTestApp(dependencies: Dependencies, options?: AppOptions) {
  const app = await buildApp(dependencies, options);
  onTestFinished(() => app.close());
  return app;
}
