import { defineTranslations } from '../i18n/defineTranslations';

export const auth = defineTranslations({
  tr: {
    tagline: 'Denemeden hedefe, net bir rota.',
    email: 'E-posta',
    password: 'Şifre',
    signIn: 'Giriş yap',
    passwordHint: 'En az {{count}} karakter',
    activation: {
      promptTitle: 'İlk kez mi giriyorsunuz?',
      promptMessage: 'Davet kodunuzla hesabınızı açın',
      title: 'Hesabınızı açın',
      introduction: 'Kurumunuzun verdiği davet kodunu yazın ve kendinize bir şifre belirleyin.',
      inviteCode: 'Davet kodu',
      emailHint: 'Kuruma bildirdiğiniz adres. Bildirmediyseniz kullandığınız bir adresi yazın.',
      submit: 'Hesabımı aç',
    },
    errors: {
      invalid_credentials: 'E-posta veya şifre hatalı.',
      invalid_refresh_token: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
      invalid_code: 'Bu kod geçersiz ya da daha önce kullanılmış.',
      code_expired: 'Bu kodun süresi dolmuş. Yeni bir kod isteyin.',
      invite_email_mismatch: 'Bu davet başka bir e-posta adresi için oluşturulmuş.',
      email_taken: 'Bu e-posta adresi başka bir hesapta kayıtlı.',
      too_many_attempts: 'Çok fazla deneme yapıldı. 15 dakika sonra yeniden denenebilir.',
    },
  },
  en: {
    tagline: 'A clear route from mock exam to goal.',
    email: 'E-mail',
    password: 'Password',
    signIn: 'Sign in',
    passwordHint: 'At least {{count}} characters',
    activation: {
      promptTitle: 'First time here?',
      promptMessage: 'Activate with your invite code',
      title: 'Activate your account',
      introduction: 'Enter the invite code from your institution and choose a password.',
      inviteCode: 'Invite code',
      emailHint: 'The address you gave your institution. If you gave none, enter one that you use.',
      submit: 'Activate',
    },
    errors: {
      invalid_credentials: 'Wrong e-mail or password.',
      invalid_refresh_token: 'Your session has ended. Sign in again.',
      invalid_code: 'This code is not valid or was already used.',
      code_expired: 'This code has expired. Ask for a new one.',
      invite_email_mismatch: 'This invite was made for another e-mail address.',
      email_taken: 'This e-mail address belongs to another account.',
      too_many_attempts: 'Too many attempts. Try again in 15 minutes.',
    },
  },
});
