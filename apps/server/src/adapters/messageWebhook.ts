import { createHmac } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { PushSender, WhatsAppSender } from '../dependencies';
import { SEND_TIMEOUT_MS } from '../modules/notifications/delivery';
import { systemClock } from './systemClock';

interface WebhookConfig {
  url: string;
  secret: string;
}

interface WebhookSenders {
  pushSender: PushSender;
  whatsAppSender: WhatsAppSender;
}

async function postMessage({ url, secret }: WebhookConfig, message: Record<string, string>): Promise<void> {
  const body = JSON.stringify(message);
  const timestamp = String(getUnixTime(systemClock.getCurrentTime()));
  const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'netrota-timestamp': timestamp,
      'netrota-signature': `sha256=${signature}`,
    },
    body,
    // A redirect could take personal data to an address that the operator did not configure.
    redirect: 'error',
    signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
  });
  await response.body?.cancel();
  const { ok, status } = response;
  if (!ok) throw Object.assign(new Error(`the message webhook answered with status ${status}`), { status });
}

/** Senders that post each message, signed, to the operator's webhook. docs/notifications.md has the contract. */
export function createWebhookSenders(config: WebhookConfig): WebhookSenders {
  return {
    pushSender: {
      send: (userId, title, body) => postMessage(config, { channel: 'push', userId, title, body }),
    },
    whatsAppSender: {
      send: (phone, title, body) => postMessage(config, { channel: 'whatsapp', phone, title, body }),
    },
  };
}
