import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { createWebhookSenders } from '../../src/adapters/messageWebhook';
import { startLocalHttpServer } from '../support/localHttpServer';

async function startWebhook(status = 204) {
  const { url, requests } = await startLocalHttpServer((response) =>
    response.writeHead(status, { location: '/other' }).end(),
  );
  return { requests, ...createWebhookSenders({ url, secret: 'test-secret' }) };
}

test('a push names the user', async () => {
  const { pushSender, requests } = await startWebhook();
  await pushSender.send('user-1', 'Başlık', 'Metin');
  expect(JSON.parse(requests[0].body)).toEqual({
    channel: 'push',
    userId: 'user-1',
    title: 'Başlık',
    body: 'Metin',
  });
});

test('a WhatsApp message names the phone number', async () => {
  const { whatsAppSender, requests } = await startWebhook();
  await whatsAppSender.send('+905321234567', 'Başlık', 'Metin');
  expect(JSON.parse(requests[0].body)).toMatchObject({ channel: 'whatsapp', phone: '+905321234567' });
});

test('the signature covers the timestamp and the body', async () => {
  const { pushSender, requests } = await startWebhook();
  await pushSender.send('user-1', 'Başlık', 'Metin');
  const [{ headers, body }] = requests;
  const digest = createHmac('sha256', 'test-secret')
    .update(`${headers['netrota-timestamp']}.${body}`)
    .digest('hex');
  expect(headers['netrota-signature']).toBe(`sha256=${digest}`);
});

test.each([307, 400, 500])('status %i fails the send after one request', async (status) => {
  const { pushSender, requests } = await startWebhook(status);
  await expect(pushSender.send('user-1', 'Başlık', 'Metin')).rejects.toThrow();
  expect(requests).toHaveLength(1);
});
