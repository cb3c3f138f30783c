import { defineTranslations } from '../i18n/defineTranslations';
import { accountPrivacy } from './accountPrivacy';

export const account = defineTranslations({
  tr: {
    preferences: 'Tercihler',
    personalData: 'Kişisel veriler',
    version: 'Netrota sürüm {{version}}',
    language: 'Dil',
    languageName: 'Türkçe',
    theme: { title: 'Tema', system: 'Sistem', light: 'Açık', dark: 'Koyu' },
    notifications: {
      enabled: 'Telefonda da gösterilir',
      disabled: 'Yalnızca uygulamada listelenir',
      undetermined: 'Bildirimler için telefonda izin verin',
      denied: 'Bildirim izni kapalı. Sistem ayarlarını açın',
    },
    password: {
      title: 'Şifreyi değiştir',
      introduction: 'Şifre değişince diğer cihazlardaki oturumlar kapanır; bu telefondaki açık kalır.',
      current: 'Mevcut şifre',
      changed: 'Şifre değiştirildi',
    },
    privacy: accountPrivacy.tr,
    export: {
      title: 'Verilerimi dışa aktar',
      subtitle: 'Tek bir JSON dosyası olarak',
      preparing: 'Dosya hazırlanıyor…',
      fileName: 'netrota-verilerim-{{date}}.json',
    },
    erasedData: {
      student:
        'Hesap, iletişim bilgileri, veli bağlantıları, deneme ve test sonuçları, karneler, yoklama ve ödev kayıtları, çalışma programı, koç sohbeti ve bildirimler silinir.',
      parent:
        'Hesap, iletişim bilgileri, öğrenci bağlantıları ve bildirimler silinir. Çocukların kayıtları kalır.',
      teacher:
        'Hesap, iletişim bilgileri, sınıf atamaları ve bildirimler silinir. Ödevler, sorular, programlar ve yoklamalar, hazırlayanın adı olmadan kalır.',
      admin:
        'Hesap, iletişim bilgileri ve bildirimler silinir; kurumun kayıtları kalır. Kurumun son etkin yöneticisi silinemez.',
    },
    deletion: {
      title: 'Verilerimin silinmesini iste',
      subtitle: 'Talep kurum yöneticisine gider',
      message: 'Talep kurum yöneticisine gider ve tamamlandıktan sonra geri alınamaz.\n\n{{erasedData}}',
      confirm: 'Talebi gönder',
      sent: 'Talep gönderildi',
      waiting: 'Silme talebi kurumda bekliyor',
      waitingMessage:
        'Kurum yöneticisi talebi tamamlayana kadar hesap kullanılabilir ve talep geri çekilebilir.',
      withdraw: 'Talebi geri çek',
      withdrawn: 'Talep geri çekildi',
    },
    requests: {
      title: 'Veri silme talepleri',
      openCount: '{{count}} veri silme talebi bekliyor',
      open: 'Bekliyor',
      done: 'Tamamlandı',
      erasedUser: 'Silinen hesap',
      requestedAt: 'Talep: {{time}}',
      completedAt: 'Silinme: {{time}}',
      erase: 'Verileri sil',
      eraseUser: 'Verileri sil: {{name}}',
      confirmMessage: '{{erasedData}}\n\nBu işlem geri alınamaz.',
      confirm: 'Kalıcı olarak sil',
      erased: 'Veriler silindi',
      emptyTitle: 'Silme talebi yok',
      emptyMessage: 'Bir kullanıcı Ayarlar’dan verilerinin silinmesini istediğinde burada görünür.',
    },
    errors: { wrong_password: 'Mevcut şifre hatalı.' },
  },
  trInformal: {
    notifications: {
      undetermined: 'Bildirimler için telefonda izin ver',
      denied: 'Bildirim izni kapalı. Sistem ayarlarını aç',
    },
    privacy: accountPrivacy.trInformal,
  },
  en: {
    preferences: 'Preferences',
    personalData: 'Personal data',
    version: 'Netrota version {{version}}',
    language: 'Language',
    languageName: 'English',
    theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
    notifications: {
      enabled: 'Also shown on the phone',
      disabled: 'Only listed in the app',
      undetermined: 'Allow notifications on this phone',
      denied: 'Notifications are blocked. Open system settings',
    },
    password: {
      title: 'Change password',
      introduction: 'A new password signs you out on your other devices. You stay signed in on this phone.',
      current: 'Current password',
      changed: 'Password changed',
    },
    privacy: accountPrivacy.en,
    export: {
      title: 'Export my data',
      subtitle: 'As one JSON file',
      preparing: 'Preparing the file…',
      fileName: 'netrota-my-data-{{date}}.json',
    },
    erasedData: {
      student:
        'This erases the account, contact details, parent links, exam and quiz results, report cards, attendance and homework records, study program, coach chat and notifications.',
      parent:
        'This erases the account, contact details, links to children and notifications. The children’s records stay.',
      teacher:
        'This erases the account, contact details, class assignments and notifications. Homework, questions, programs and attendance stay without an author.',
      admin:
        'This erases the account, contact details and notifications; the institution’s records stay. The last active admin cannot be erased.',
    },
    deletion: {
      title: 'Request data deletion',
      subtitle: 'The request goes to the admin',
      message:
        'The request goes to your institution’s admin, and cannot be undone once completed.\n\n{{erasedData}}',
      confirm: 'Send request',
      sent: 'Request sent',
      waiting: 'Deletion request is open',
      waitingMessage:
        'Until the admin completes the request, you can use your account and withdraw the request.',
      withdraw: 'Withdraw request',
      withdrawn: 'Request withdrawn',
    },
    requests: {
      title: 'Data deletion requests',
      openCount: '{{count}} deletion requests are waiting',
      openCount_one: '{{count}} deletion request is waiting',
      open: 'Open',
      done: 'Done',
      erasedUser: 'Erased account',
      requestedAt: 'Requested: {{time}}',
      completedAt: 'Erased: {{time}}',
      erase: 'Erase data',
      eraseUser: 'Erase data: {{name}}',
      confirmMessage: '{{erasedData}}\n\nThis cannot be undone.',
      confirm: 'Erase permanently',
      erased: 'Data erased',
      emptyTitle: 'No deletion requests',
      emptyMessage: 'A request appears here when a user asks in Settings for their data to be erased.',
    },
    errors: { wrong_password: 'The current password is wrong.' },
  },
});
