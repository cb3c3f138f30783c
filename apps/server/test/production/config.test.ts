import { expect, test } from 'vitest';
import { readServerConfig } from '../../src/config/serverConfig';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://netrota:password@localhost/netrota',
  TOKEN_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://api.example.com',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Netrota <bildirim@example.com>',
  TRUSTED_PROXIES: '127.0.0.1',
};

function readConfigWith(variables: Record<string, string>) {
  return readServerConfig({ ...VALID_ENVIRONMENT, ...variables });
}

test('lists every problem in one message', () => {
  expect(() => readServerConfig({ PORT: 'http', MESSAGE_WEBHOOK_URL: 'http://gateway.example.com' })).toThrow(
    new Error(
      [
        'Invalid configuration:',
        '- DATABASE_URL is required',
        '- TOKEN_SECRET is required',
        '- PUBLIC_URL is required',
        '- SMTP_URL is required',
        '- MAIL_FROM is required',
        '- PORT must be an integer from 0 to 65535',
        '- MESSAGE_WEBHOOK_URL must use https unless its host is loopback',
        '- MESSAGE_WEBHOOK_URL, MESSAGE_WEBHOOK_SECRET must be set together',
        '- TLS_CERTIFICATE_FILE or TRUSTED_PROXIES is required, because plain HTTP is refused',
      ].join('\n'),
    ),
  );
});

test.each([
  ['DATABASE_URL', 'postgres://db.example.com/netrota', 'must use sslmode=verify-full'],
  ['DATABASE_URL', 'postgres://db.example.com/netrota?sslmode=disable', 'must use sslmode=verify-full'],
  ['DATABASE_URL', 'postgres://localhost/netrota?host=db.example.com', 'must use sslmode=verify-full'],
  ['DATABASE_URL', 'netrota', 'must be a URL with the scheme postgres or postgresql'],
  ['SMTP_URL', 'smtp://mail.example.com:587', 'must use smtps or requireTLS=true'],
  ['PUBLIC_URL', 'http://api.example.com', 'must use https'],
  ['PUBLIC_URL', 'http://127.0.0.1.example.com', 'must use https'],
  ['LANGUAGE_MODEL_URL', 'http://model.example.com/v1', 'must use https'],
  ['TOKEN_SECRET', 'short', 'must have at least 32 characters'],
  ['TOKEN_SECRET', '', 'is required'],
  ['TRUSTED_PROXIES', 'true', 'must list IP addresses'],
  ['TRUSTED_PROXIES', '0.0.0.0/0', 'must list IP addresses'],
  ['TLS_KEY_FILE', '/nonexistent/key.pem', 'must name a readable file'],
  ['RATE_LIMIT_PER_ACCOUNT', '0', 'must be a positive integer'],
])('refuses %s=%s', (name, value, expectedProblem) => {
  expect(() => readConfigWith({ [name]: value })).toThrow(`${name} ${expectedProblem}`);
});

test.each([
  ['DATABASE_URL', 'postgres://db.example.com/netrota?sslmode=verify-full'],
  ['DATABASE_URL', 'postgres:///netrota?host=/var/run/postgresql'],
  ['DATABASE_URL', 'postgresql://[::1]/netrota'],
  ['SMTP_URL', 'smtp://mail.example.com:587?requireTLS=true'],
  ['SMTP_URL', 'smtp://127.0.0.1:25'],
])('accepts %s=%s', (name, value) => {
  expect(readConfigWith({ [name]: value })).toHaveProperty(name, value);
});

test('quotes no value in its message', () => {
  expect(() => readConfigWith({ DATABASE_URL: 'postgres://netrota:hunter2@db.example.com/netrota' })).toThrow(
    new Error(
      'Invalid configuration:\n- DATABASE_URL must use sslmode=verify-full unless its host is loopback',
    ),
  );
});

test('splits TRUSTED_PROXIES at commas', () => {
  expect(readConfigWith({ TRUSTED_PROXIES: '::1, 192.0.2.0/24' }).TRUSTED_PROXIES).toEqual([
    '::1',
    '192.0.2.0/24',
  ]);
});

test('allows one address ten requests a minute for each of 3,000 users by default', () => {
  expect(readConfigWith({}).RATE_LIMIT_PER_ADDRESS).toBe(30_000);
});
