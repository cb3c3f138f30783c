import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

/** Starts an SMTP server that discards every message, and returns its URL. */
export async function startSmtpServer(): Promise<string> {
  const smtpServer = new SMTPServer({ authOptional: true, disabledCommands: ['STARTTLS'] });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
}
