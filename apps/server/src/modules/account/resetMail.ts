import type { Locale } from '@netrota/core/domain/curriculum';
import type { MailMessage } from '../../dependencies';

interface ResetMailValues {
  fullName: string;
  link: string;
  code: string;
  lifetime: string;
}

export const RESET_MAIL_TEMPLATES: Record<Locale, (values: ResetMailValues) => Omit<MailMessage, 'to'>> = {
  tr: ({ fullName, link, code, lifetime }) => ({
    subject: 'Netrota şifrenizi sıfırlayın',
    text: [
      `Merhaba ${fullName},`,
      `Yeni bir şifre belirlemek için bu bağlantıyı telefonunuzda açın:\n${link}`,
      `Dilerseniz uygulamadaki “Şifremi unuttum” adımında bu kodu yazın:\n${code}`,
      `Bağlantı ve kod ${lifetime} geçerlidir ve bir kez kullanılabilir.`,
      'Bu isteği siz yapmadıysanız iletiyi yok sayabilirsiniz; şifreniz değişmez.',
    ].join('\n\n'),
  }),
  en: ({ fullName, link, code, lifetime }) => ({
    subject: 'Reset your Netrota password',
    text: [
      `Hello ${fullName},`,
      `Open this link on your phone to choose a new password:\n${link}`,
      `Or type this code under “Forgot password” in the app:\n${code}`,
      `The link and the code are valid for ${lifetime} and can be used once.`,
      'If you did not ask for this, ignore this message; your password stays the same.',
    ].join('\n\n'),
  }),
};
