import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { databaseUrlSchema, httpUrlSchema, proxyListSchema, smtpUrlSchema } from './addressSchemas';
import { readConfig, type Environment } from './readConfig';

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;

const secretSchema = z.string().min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`);
const rateLimitSchema = z.coerce.number('must be a positive integer').int().positive();

const fileContentSchema = z.string().transform((filePath, context) => {
  try {
    return readFileSync(filePath);
  } catch {
    context.addIssue('must name a readable file');
    return z.NEVER;
  }
});

export const serverConfigSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  TOKEN_SECRET: secretSchema,
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/$/, '')),
  SMTP_URL: smtpUrlSchema,
  MAIL_FROM: z.string().includes('@', 'must hold a mail address'),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number(`must be an integer from 0 to ${MAX_PORT}`).int().min(0).max(MAX_PORT).default(3000),
  TLS_CERTIFICATE_FILE: fileContentSchema.optional(),
  TLS_KEY_FILE: fileContentSchema.optional(),
  TRUSTED_PROXIES: proxyListSchema.optional(),
  MESSAGE_WEBHOOK_URL: httpUrlSchema.optional(),
  MESSAGE_WEBHOOK_SECRET: secretSchema.optional(),
  LANGUAGE_MODEL_URL: httpUrlSchema.optional(),
  LANGUAGE_MODEL_NAME: z.string().optional(),
  LANGUAGE_MODEL_KEY: z.string().optional(),
  RATE_LIMIT_PER_ACCOUNT: rateLimitSchema.default(600),
  // Ten requests for each of 3,000 users behind one school's address.
  RATE_LIMIT_PER_ADDRESS: rateLimitSchema.default(30_000),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});

export type ServerConfig = z.output<typeof serverConfigSchema>;

const VARIABLE_GROUPS: (keyof ServerConfig)[][] = [
  ['TLS_CERTIFICATE_FILE', 'TLS_KEY_FILE'],
  ['MESSAGE_WEBHOOK_URL', 'MESSAGE_WEBHOOK_SECRET'],
  ['LANGUAGE_MODEL_URL', 'LANGUAGE_MODEL_NAME'],
];

function listCombinationProblems(environment: Environment): string[] {
  const isSet = (name: keyof ServerConfig): boolean => Boolean(environment[name]);
  const incompleteGroups = VARIABLE_GROUPS.filter((names) => names.some(isSet) && !names.every(isSet));
  const problems = incompleteGroups.map((names) => `${names.join(', ')} must be set together`);
  if (!isSet('TLS_CERTIFICATE_FILE') && !isSet('TRUSTED_PROXIES')) {
    problems.push('TLS_CERTIFICATE_FILE or TRUSTED_PROXIES is required, because plain HTTP is refused');
  }
  return problems;
}

export function readServerConfig(environment: Environment): ServerConfig {
  return readConfig(serverConfigSchema, environment, listCombinationProblems(environment));
}
