import type { CodePurpose } from '@netrota/core/api/invites';
import type { MailMessage } from '../../dependencies';
import { createAppLink } from '../account/appLinks';
import { formatCodeLifetime } from '../auth/codeLifetimes';
import type { CodeRecipient } from './inviteQueries';

const LINK_ACTIONS = { invite: 'activate', reset: 'reset-password' } as const;

const MESSAGE_TEXTS = {
  tr: {
    greeting: 'Merhaba',
    invite: {
      subject: 'Netrota davetiniz',
      reason: 'sizi Netrota uygulamasına davet ediyor. Uygulamayı yükleyip bu bağlantıyı telefonunuzda açın:',
      codeLabel: 'Davet kodunuz',
      formatValidity: (lifetime: string) =>
        `Kod ${lifetime} geçerlidir ve size özeldir. Kimseyle paylaşmayın.`,
    },
    reset: {
      subject: 'Netrota şifre sıfırlama kodunuz',
      reason: 'Netrota hesabınız için bir kod oluşturdu. Yeni şifrenizi bu bağlantıdan belirleyin:',
      codeLabel: 'Sıfırlama kodunuz',
      formatValidity: (lifetime: string) =>
        `Kod ${lifetime} geçerlidir ve size özeldir. Kimseyle paylaşmayın.`,
    },
  },
  trInformal: {
    greeting: 'Merhaba',
    invite: {
      subject: 'Netrota davetin',
      reason: 'seni Netrota uygulamasına davet ediyor. Uygulamayı yükleyip bu bağlantıyı telefonunda aç:',
      codeLabel: 'Davet kodun',
      formatValidity: (lifetime: string) => `Kod ${lifetime} geçerli ve sana özel. Kimseyle paylaşma.`,
    },
    reset: {
      subject: 'Netrota şifre sıfırlama kodun',
      reason: 'Netrota hesabın için bir kod oluşturdu. Yeni şifreni bu bağlantıdan belirle:',
      codeLabel: 'Sıfırlama kodun',
      formatValidity: (lifetime: string) => `Kod ${lifetime} geçerli ve sana özel. Kimseyle paylaşma.`,
    },
  },
  en: {
    greeting: 'Hello',
    invite: {
      subject: 'Your Netrota invite',
      reason: 'invites you to Netrota. Install the app, then open this link on your phone:',
      codeLabel: 'Your invite code',
      formatValidity: (lifetime: string) =>
        `The code is valid for ${lifetime} and is only for you. Do not share it.`,
    },
    reset: {
      subject: 'Your Netrota reset code',
      reason: 'issued a code for your Netrota account. Choose a new password with this link:',
      codeLabel: 'Your reset code',
      formatValidity: (lifetime: string) =>
        `The code is valid for ${lifetime} and is only for you. Do not share it.`,
    },
  },
};

/** The message that carries one recipient's code, by mail or from the admin's phone. */
export function createCodeMessage(
  { fullName, role, locale, institutionName }: CodeRecipient,
  { purpose, code, publicUrl }: { purpose: CodePurpose; code: string; publicUrl: string },
): Omit<MailMessage, 'to'> {
  const texts = MESSAGE_TEXTS[locale === 'tr' && role === 'student' ? 'trInformal' : locale];
  const { subject, reason, codeLabel, formatValidity } = texts[purpose];
  const paragraphs = [
    `${texts.greeting} ${fullName},`,
    `${institutionName} ${reason}\n${createAppLink(publicUrl, LINK_ACTIONS[purpose], code)}`,
    `${codeLabel}: ${code}\n${formatValidity(formatCodeLifetime(purpose, locale))}`,
  ];
  return { subject: `${institutionName}: ${subject}`, text: paragraphs.join('\n\n') };
}
