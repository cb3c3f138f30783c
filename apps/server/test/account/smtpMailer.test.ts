import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/smtpMailer';

const MESSAGE = { to: 'elif@example.com', subject: 'Reset code', text: 'Your code is ABCDE-23456' };

async function startSmtpServer(options: SMTPServerOptions = {}) {
  const received = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username, password }, _, callback) => callback(null, { user: `${username}:${password}` }),
    onData: async (stream, { envelope, user }, callback) => {
      received.push({
        user,
        recipients: envelope.rcptTo.map(({ address }) => address),
        content: await text(stream),
      });
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  const url = `smtp://netrota:secret@127.0.0.1:${listener.address().port}`;
  return { received, mailer: createSmtpMailer({ url, from: 'Netrota <no-reply@example.com>' }) };
}

test('delivers the text to the recipient', async () => {
  const { mailer, received } = await startSmtpServer();
  await mailer.send(MESSAGE);
  expect(received).toMatchObject([
    { recipients: ['elif@example.com'], content: expect.stringContaining('Your code is ABCDE-23456') },
  ]);
});

test('names the configured sender', async () => {
  const { mailer, received } = await startSmtpServer();
  await mailer.send(MESSAGE);
  expect(received[0].content).toContain('From: Netrota <no-reply@example.com>');
});

test("authenticates with the URL's credentials", async () => {
  const { mailer, received } = await startSmtpServer();
  await mailer.send(MESSAGE);
  expect(received[0].user).toBe('netrota:secret');
});

test('encodes a Turkish subject as UTF-8', async () => {
  const { mailer, received } = await startSmtpServer();
  await mailer.send({ ...MESSAGE, subject: 'Şifre' });
  expect(received[0].content).toContain('Subject: =?UTF-8?Q?=C5=9Eifre?=');
});

test('reports a refused recipient without the address', async () => {
  const { mailer } = await startSmtpServer({
    onRcptTo: ({ address }, _, callback) => callback(new Error(`${address} does not exist`)),
  });
  await expect(mailer.send(MESSAGE)).rejects.toStrictEqual(
    Object.assign(new Error('SMTP delivery failed'), { code: 'EENVELOPE', responseCode: 550 }),
  );
});

test('times out when the server sends no greeting in 15 seconds', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const { mailer } = await startSmtpServer({ onConnect: () => vi.advanceTimersByTimeAsync(15_000) });
  await expect(mailer.send(MESSAGE)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
});
