import type { Mailer, PushSender, WhatsAppSender } from '../../apps/server/src/dependencies';
import type { SentMessage } from './sentMessage';

export interface Outbox {
  messages: SentMessage[];
  mailer: Mailer;
  pushSender: PushSender;
  whatsAppSender: WhatsAppSender;
}

/** Fake senders that record each message in `messages`. */
export function createOutbox(): Outbox {
  const messages: SentMessage[] = [];
  const recordMessage = (message: SentMessage): Promise<void> => {
    messages.push(message);
    return Promise.resolve();
  };
  return {
    messages,
    mailer: {
      send: ({ to, subject, text }) =>
        recordMessage({ channel: 'mail', recipient: to, title: subject, body: text }),
    },
    pushSender: {
      send: (recipient, title, body) => recordMessage({ channel: 'push', recipient, title, body }),
    },
    whatsAppSender: {
      send: (recipient, title, body) => recordMessage({ channel: 'whatsapp', recipient, title, body }),
    },
  };
}
