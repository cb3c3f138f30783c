import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Mailer } from '../dependencies';

const TIMEOUT_MS = 15_000;

const smtpFailureSchema = z.object({ code: z.string(), responseCode: z.number() }).partial().catch({});

/** nodemailer's error holds the recipient's address in several fields, so only its codes are kept. */
function createRedactedError(error: unknown): Error {
  return Object.assign(new Error('SMTP delivery failed'), smtpFailureSchema.parse(error));
}

/** `url` is a nodemailer connection URL, such as `smtps://user:password@mail.example.com`. */
export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    send: async (message) => {
      await transport.sendMail({ ...message, from }).catch((error: unknown) => {
        throw createRedactedError(error);
      });
    },
  };
}
