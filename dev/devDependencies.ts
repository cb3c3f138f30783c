import { pino } from 'pino';
import { systemClock } from '../apps/server/src/adapters/systemClock';
import { migrateDatabase } from '../apps/server/src/db/migrateDatabase';
import { createPools } from '../apps/server/src/db/pools';
import type { Dependencies } from '../apps/server/src/dependencies';
import { createDatabaseIfAbsent, getDatabaseUrl, getDevDatabaseName } from './database';
import { createOutbox, type Outbox } from './fakes/outbox';

export const DEV_HOST = process.env.HOST ?? '127.0.0.1';
export const DEV_API_PORT = Number(process.env.PORT ?? 3000);

export interface DevDependencies extends Dependencies {
  outbox: Outbox;
}

/** Real pools on `databaseName`, and a fake for every outside service. */
export function createDevDependencies(databaseName: string): DevDependencies {
  const logger = pino({ level: 'error' });
  const outbox = createOutbox();
  return {
    outbox,
    logger,
    pools: createPools(getDatabaseUrl(databaseName), logger),
    tokenSecret: 'development-only-token-secret',
    publicUrl: `http://${DEV_HOST}:${DEV_API_PORT}`,
    spreadsheetProcess: {
      moduleUrl: new URL('../apps/server/src/modules/imports/spreadsheetProcess.ts', import.meta.url),
      execArgv: ['--import', 'tsx'],
    },
    clock: systemClock,
    mailer: outbox.mailer,
    pushSender: outbox.pushSender,
    whatsAppSender: outbox.whatsAppSender,
    languageModel: null,
  };
}

/** Creates `databaseName` if it is absent, migrates it and connects to it. */
export async function openDevDatabase(databaseName = getDevDatabaseName()): Promise<DevDependencies> {
  await createDatabaseIfAbsent(databaseName);
  const dependencies = createDevDependencies(databaseName);
  await migrateDatabase(dependencies.pools);
  return dependencies;
}
