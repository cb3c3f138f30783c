const TURKISH_TEXTS = {
  title: 'Davet fişleri',
  student: 'Öğrenci',
  parent: 'Veli',
  codeLabel: 'Davet kodunuz',
  steps: [
    'Netrota uygulamasını telefonunuza yükleyin.',
    '“İlk kez mi giriyorsunuz?” kartına dokunun.',
    'Kodu yazın ve kendinize bir şifre belirleyin.',
  ],
  warning: 'Kodu kimseyle paylaşmayın.',
  expiry: 'Son kullanım',
};

export const SLIP_TEXTS = {
  tr: TURKISH_TEXTS,
  trInformal: {
    ...TURKISH_TEXTS,
    codeLabel: 'Davet kodun',
    steps: [
      'Netrota uygulamasını telefonuna yükle.',
      '“İlk kez mi giriyorsunuz?” kartına dokun.',
      'Kodu yaz ve kendine bir şifre belirle.',
    ],
    warning: 'Kodu kimseyle paylaşma.',
  },
  en: {
    title: 'Invite slips',
    student: 'Student',
    parent: 'Parent',
    codeLabel: 'Your invite code',
    steps: [
      'Install the Netrota app on your phone.',
      'Tap “First time here?”.',
      'Enter the code and choose a password.',
    ],
    warning: 'Do not share the code.',
    expiry: 'Expires',
  },
};
