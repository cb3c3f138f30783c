import closeWithGrace from 'close-with-grace';
import { buildApp, type AppOptions } from './app';
import { runCommand } from './cli/runCommand';
import { createDependencies } from './config/createDependencies';
import { readServerConfig, type ServerConfig } from './config/serverConfig';
import { assertDatabaseMigrated } from './db/migrateDatabase';
import { startWorker } from './jobs/worker';

/** Exceeds the 30 seconds for which ws waits for an unreachable phone to confirm a close. */
const SHUTDOWN_TIMEOUT_MS = 35_000;

function createAppOptions(config: ServerConfig): AppOptions {
  const { TLS_CERTIFICATE_FILE: cert, TLS_KEY_FILE: key } = config;
  return {
    certificate: cert && key && { cert, key },
    trustedProxies: config.TRUSTED_PROXIES,
    rateLimits: { perAccount: config.RATE_LIMIT_PER_ACCOUNT, perAddress: config.RATE_LIMIT_PER_ADDRESS },
  };
}

runCommand(async () => {
  const config = readServerConfig(process.env);
  const dependencies = createDependencies(config);
  const { logger, pools } = dependencies;
  await assertDatabaseMigrated(pools);
  const app = await buildApp(dependencies, createAppOptions(config));
  const worker = startWorker(dependencies);

  // Runs on a termination signal, an uncaught exception or an unhandled rejection.
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.error({ err }, 'uncaught error');
    logger.info({ signal }, 'server stopping');
    // close() ends only the idle connections: a busy one would be kept alive after its response.
    app.server.keepAliveTimeout = 1;
    await Promise.all([app.close(), worker.stop()]);
    await pools.close();
  });

  await app.listen({ host: config.HOST, port: config.PORT });
});
