import { createChatCompletionsModel } from '../adapters/chatCompletionsModel';
import { createWebhookSenders } from '../adapters/messageWebhook';
import { createSmtpMailer } from '../adapters/smtpMailer';
import { systemClock } from '../adapters/systemClock';
import { createPools } from '../db/pools';
import type { Dependencies, LanguageModel } from '../dependencies';
import { createLogger } from '../logger';
import type { ServerConfig } from './serverConfig';

function createSenders(config: ServerConfig): Pick<Dependencies, 'pushSender' | 'whatsAppSender'> {
  const { MESSAGE_WEBHOOK_URL: url, MESSAGE_WEBHOOK_SECRET: secret } = config;
  return url && secret ? createWebhookSenders({ url, secret }) : { pushSender: null, whatsAppSender: null };
}

function createLanguageModel(config: ServerConfig): LanguageModel | null {
  const { LANGUAGE_MODEL_URL: baseUrl, LANGUAGE_MODEL_NAME: model, LANGUAGE_MODEL_KEY: apiKey } = config;
  return baseUrl && model ? createChatCompletionsModel({ baseUrl, model, apiKey }) : null;
}

/** Creates the real adapters for the compiled server. */
export function createDependencies(config: ServerConfig): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  return {
    logger,
    pools: createPools(config.DATABASE_URL, logger),
    tokenSecret: config.TOKEN_SECRET,
    publicUrl: config.PUBLIC_URL,
    // The build writes this entry point beside the server's own.
    spreadsheetProcess: { moduleUrl: new URL('spreadsheetProcess.js', import.meta.url), execArgv: [] },
    clock: systemClock,
    mailer: createSmtpMailer({ url: config.SMTP_URL, from: config.MAIL_FROM }),
    ...createSenders(config),
    languageModel: createLanguageModel(config),
  };
}
