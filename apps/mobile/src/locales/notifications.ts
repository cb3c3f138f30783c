import { defineTranslations } from '../i18n/defineTranslations';

export const notifications = defineTranslations({
  tr: {
    notification: 'Bildirim',
    announcement: 'Duyuru',
    recent: 'Son bildirimler',
    unread: 'Okunmadı',
    bellLabel: 'Bildirimler, {{count}} okunmamış',
    markAllRead: 'Tümünü okundu say',
    markedAllRead: 'Tümü okundu sayıldı',
    empty: {
      title: 'Henüz bildirim yok',
      student: 'Deneme sonuçların, ödevlerin, programın ve duyurular burada görünecek.',
      parent: 'Deneme sonuçları, devamsızlıklar, ödevler ve duyurular burada görünecek.',
      teacher: 'Geri gönderilen yoklamalarınız ve duyurular burada görünecek.',
      admin: 'Diğer yöneticilerin duyuruları burada görünecek.',
    },
    permission: {
      title: 'Gelişmeleri kaçırmayın',
      message: 'İzin verirseniz yeni bildirimler telefonunuzda da gösterilir.',
      allow: 'Bildirimlere izin ver',
    },
    audiences: {
      everyone: 'Herkes',
      student: 'Öğrenciler',
      parent: 'Veliler',
      teacher: 'Öğretmenler',
      admin: 'Yöneticiler',
    },
    announcements: {
      title: 'Duyurular',
      create: 'Yeni duyuru',
      readCount: '{{readCount}} / {{recipientCount}} kişi okudu',
      emptyTitle: 'Henüz duyuru yok',
      emptyMessage:
        'Tüm kuruma, velilere ya da tek bir sınıfa duyuru gönderin; kaç kişinin okuduğunu burada görün.',
      delete: 'Duyuruyu sil',
      deleteMessage:
        'Duyuru, alıcıların bildirim listesinden de silinir. Telefonlara ulaşmış mesajlar geri alınamaz.',
      deleted: 'Duyuru silindi',
    },
    form: {
      recipients: 'Alıcılar',
      class: 'Sınıf',
      wholeInstitution: 'Tüm kurum',
      title: 'Başlık',
      body: 'Mesaj',
      recipientCount: '{{count}} kişiye gönderilecek.',
      send: 'Gönder',
      confirmTitle: 'Duyuru gönderilsin mi?',
      confirmMessage: 'Gönderilen duyuru düzenlenemez.',
      confirm: 'Şimdi gönder',
      sent: 'Duyuru gönderildi',
    },
    deliveries: {
      title: 'Gönderim kayıtları',
      subtitle: 'İletilemeyen bildirimler',
      statuses: { failed: 'Başarısız', not_configured: 'Kurulmamış' },
      channels: { push: 'Anlık bildirim', whatsapp: 'WhatsApp' },
      reasons: {
        timeout: 'Servis yanıt vermedi',
        sender_error: 'Servis hata verdi',
        not_configured: 'Servis kurulmamış',
      },
      attemptCount: '{{count}} kez denendi',
      retryNote:
        'Her gönderim en fazla {{count}} kez denenir. Alıcılar bu bildirimleri uygulamada yine de görür.',
      setupNote:
        'Gönderim servisi kurulmadığı için bu bildirimler yalnızca uygulamada göründü. Kurulum için sunucu yöneticinize başvurun.',
      emptyTitle: 'İletilemeyen bildirim yok',
      emptyMessage:
        'Gönderilemeyen anlık bildirimler ve WhatsApp mesajları, nedenleriyle birlikte burada listelenir.',
    },
    errors: { no_recipients: 'Bu seçime uyan alıcı yok.' },
  },
  trInformal: {
    permission: {
      title: 'Gelişmeleri kaçırma',
      message: 'İzin verirsen yeni bildirimler telefonunda da gösterilir.',
    },
  },
  en: {
    notification: 'Notification',
    announcement: 'Announcement',
    recent: 'Recent notifications',
    unread: 'Unread',
    bellLabel: 'Notifications, {{count}} unread',
    markAllRead: 'Mark all as read',
    markedAllRead: 'All marked as read',
    empty: {
      title: 'No notifications yet',
      student: 'Your exam results, homework, program and announcements will appear here.',
      parent: 'Exam results, absences, homework and announcements will appear here.',
      teacher: 'Rejected attendance and announcements will appear here.',
      admin: 'Announcements from other admins will appear here.',
    },
    permission: {
      title: 'Do not miss an update',
      message: 'With your permission, your phone also shows new notifications.',
      allow: 'Allow notifications',
    },
    audiences: {
      everyone: 'Everyone',
      student: 'Students',
      parent: 'Parents',
      teacher: 'Teachers',
      admin: 'Admins',
    },
    announcements: {
      title: 'Announcements',
      create: 'New announcement',
      readCount: 'Read by {{readCount}} of {{recipientCount}}',
      emptyTitle: 'No announcements yet',
      emptyMessage:
        'Write to the whole institution, to parents or to one class, and see here how many have read it.',
      delete: 'Delete announcement',
      deleteMessage:
        "It is also removed from the recipients' lists. Messages that have reached a phone cannot be recalled.",
      deleted: 'Announcement deleted',
    },
    form: {
      recipients: 'Recipients',
      class: 'Class',
      wholeInstitution: 'Whole institution',
      title: 'Title',
      body: 'Message',
      recipientCount: 'It will go to {{count}} people.',
      recipientCount_one: 'It will go to {{count}} person.',
      send: 'Send',
      confirmTitle: 'Send the announcement?',
      confirmMessage: 'It cannot be edited afterwards.',
      confirm: 'Send now',
      sent: 'Announcement sent',
    },
    deliveries: {
      title: 'Delivery log',
      subtitle: 'Undelivered notifications',
      statuses: { failed: 'Failed', not_configured: 'Not configured' },
      channels: { push: 'Push', whatsapp: 'WhatsApp' },
      reasons: {
        timeout: 'The service timed out',
        sender_error: 'The service failed',
        not_configured: 'No service configured',
      },
      attemptCount: '{{count}} attempts',
      attemptCount_one: '{{count}} attempt',
      retryNote:
        'Each message is tried up to {{count}} times. Recipients still see these notifications in the app.',
      setupNote:
        'No delivery service was configured, so these notifications appeared only in the app. Ask your server operator to set one up.',
      emptyTitle: 'Nothing is undelivered',
      emptyMessage:
        'Push notifications and WhatsApp messages that could not be sent are listed here with the reason.',
    },
    errors: { no_recipients: 'Nobody matches this selection.' },
  },
});
