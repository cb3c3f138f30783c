import { z } from 'zod';
import { defineRoute } from '@netrota/core/api/route';

const sentMessageSchema = z.object({
  channel: z.enum(['mail', 'push', 'whatsapp']),
  /** An e-mail address, a user id or a phone number, according to `channel`. */
  recipient: z.string(),
  title: z.string(),
  body: z.string(),
});
export type SentMessage = z.output<typeof sentMessageSchema>;

export const listSentMessagesRoute = defineRoute({
  method: 'GET',
  path: '/dev/outbox',
  summary: 'List the messages that the fake senders recorded',
  access: 'public',
  response: z.array(sentMessageSchema),
});
