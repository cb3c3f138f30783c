import { defineTranslations } from '../i18n/defineTranslations';

/** The privacy page, which is part of the `account` namespace. */
export const accountPrivacy = defineTranslations({
  tr: {
    title: 'Gizlilik',
    subtitle: 'Neler saklanır, kim görür',
    summary: {
      title: 'Reklam yok, izleme yok',
      text: 'Netrota reklam göstermez ve reklam ya da kullanım izleme aracı içermez. Veriler, telefonla kurumun kullandığı sunucu arasında şifreli taşınır.',
    },
    stored: {
      title: 'Neler saklanır?',
      text: 'Herkes için ad, e-posta, varsa telefon, tercihler ve bildirimler. Şifreler geri çevrilemeyecek biçimde saklanır.\n\nÖğrenciler için ayrıca sınıf, numara, deneme ve test sonuçları, karneler, yoklamalar, ödevler, çalışma programı ve koç sohbeti.',
    },
    readers: {
      title: 'Kim görür?',
      text: 'Öğrenci kendi kayıtlarını, veli kendi çocuklarını, öğretmen kendi sınıflarını, yönetici kendi kurumunu görür. Öğrenciler birbirinin sonuçlarını göremez.',
    },
    coach: {
      title: 'Çalışma koçu',
      text: 'Koç sohbetini uygulamada yalnızca öğrenci görür. Yapay zekâ hizmetine soru, sınav türü ve en zayıf beş konu gider. Öğrencinin ve velilerinin tam adları, e-posta adresleri ve telefon numaraları sorudan çıkarılır.',
    },
    messages: {
      title: 'Mesajlar',
      text: 'E-posta, anlık bildirim ve WhatsApp mesajları, kurumun seçtiği gönderim hizmetlerinden geçer. Velilere anlık bildirim ve WhatsApp mesajı yalnızca kurum izin verirse gönderilir.',
    },
    phone: {
      title: 'Bu telefonda',
      text: 'Açılan ekranlar, çevrimdışıyken de görülebilmesi için telefonda saklanır ve çıkış yapınca silinir.',
    },
    rights: {
      title: 'Haklarınız',
      text: 'Ayarlar’dan verilerinizin bir kopyasını alabilir ya da silinmesini isteyebilirsiniz. Yanlış bir bilgiyi düzelttirmek için kurumunuza başvurun.',
    },
  },
  trInformal: {
    rights: {
      title: 'Hakların',
      text: 'Ayarlar’dan verilerinin bir kopyasını alabilir ya da silinmesini isteyebilirsin. Yanlış bir bilgiyi düzelttirmek için kurumuna başvur.',
    },
  },
  en: {
    title: 'Privacy',
    subtitle: 'What is stored and who sees it',
    summary: {
      title: 'No ads, no tracking',
      text: 'Netrota shows no advertisements and contains no advertising or analytics tools. Data travels encrypted between the phone and the server that the institution uses.',
    },
    stored: {
      title: 'What is stored?',
      text: 'For everyone: name, e-mail, phone number if given, preferences and notifications. Passwords are stored in a form that cannot be reversed.\n\nFor students, also class, number, exam and quiz results, report cards, attendance, homework, the study program and the coach chat.',
    },
    readers: {
      title: 'Who sees it?',
      text: 'Students see their own records, parents their own children, teachers their own classes and admins their own institution. Students cannot see each other’s results.',
    },
    coach: {
      title: 'Study coach',
      text: 'In the app, only the student sees the coach chat. The AI service receives the question, the exam track and the five weakest topics. The student’s and parents’ full names, e-mail addresses and phone numbers are removed from the question.',
    },
    messages: {
      title: 'Messages',
      text: 'E-mail, push and WhatsApp messages pass through delivery services that the institution chooses. Parents get push and WhatsApp messages only if the institution allows it.',
    },
    phone: {
      title: 'On this phone',
      text: 'The screens that you open are kept on the phone so that they work offline, and are erased when you sign out.',
    },
    rights: {
      title: 'Your rights',
      text: 'In Settings you can get a copy of your data or ask for it to be erased. To have a mistake corrected, contact your institution.',
    },
  },
});
