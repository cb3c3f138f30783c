import type { Logger } from 'pino';
import type { DatabasePools } from './db/pools';

export interface Clock {
  getCurrentTime(): Date;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(message: MailMessage): Promise<void>;
}

export interface PushSender {
  send(userId: string, title: string, body: string): Promise<void>;
}

export interface WhatsAppSender {
  /** `phone` is in E.164 format. */
  send(phone: string, title: string, body: string): Promise<void>;
}

export interface LanguageModel {
  generateReply(request: { instruction: string; prompt: string; signal: AbortSignal }): Promise<string>;
}

/** Everything that the API and the worker need from outside. A `null` service is not configured. */
export interface Dependencies {
  pools: DatabasePools;
  logger: Logger;
  /** Signs access tokens, and keys the hashes of refresh tokens and account codes. */
  tokenSecret: string;
  /** The address at which phones reach the API, for links in mail. */
  publicUrl: string;
  /** How to fork `modules/imports/spreadsheetProcess`: compiled in production, through tsx in development. */
  spreadsheetProcess: { moduleUrl: URL; execArgv: string[] };
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender | null;
  whatsAppSender: WhatsAppSender | null;
  languageModel: LanguageModel | null;
}

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: Dependencies;
  }
}
