import { pino } from 'pino';
import { createChatCompletionsModel } from '../apps/server/src/adapters/chatCompletionsModel';
import { systemClock } from '../apps/server/src/adapters/systemClock';
import { migrateDatabase } from '../apps/server/src/db/migrateDatabase';
import { createPools } from '../apps/server/src/db/pools';
import type { Dependencies, LanguageModel } from '../apps/server/src/dependencies';
import { createDatabaseIfAbsent, getDatabaseUrl, getDevDatabaseName } from './database';
import { fakeLanguageModel } from './fakes/languageModel';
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
    languageModel: fakeLanguageModel,
  };
}

function selectLanguageModel(): LanguageModel {
  const { LANGUAGE_MODEL_URL: baseUrl, LANGUAGE_MODEL_NAME: model, LANGUAGE_MODEL_KEY: apiKey } = process.env;
  if (!baseUrl) return fakeLanguageModel;
  if (!model) throw new Error('LANGUAGE_MODEL_NAME must be set when LANGUAGE_MODEL_URL is set');
  return createChatCompletionsModel({ baseUrl, model, apiKey });
}

/**
 * Creates `databaseName` if it is absent, migrates it and connects to it. The language model is the real
 * one if `LANGUAGE_MODEL_URL` is set; test servers use `createDevDependencies`, and so always the fake.
 */
export async function openDevDatabase(databaseName = getDevDatabaseName()): Promise<DevDependencies> {
  await createDatabaseIfAbsent(databaseName);
  const dependencies = { ...createDevDependencies(databaseName), languageModel: selectLanguageModel() };
  await migrateDatabase(dependencies.pools);
  return dependencies;
}
