const TURKISH_TEXTS = {
  title: 'Davet fişleri',
  student: 'Öğrenci',
  parent: 'Veli',
  codeLabel: 'Davet kodunuz',
  steps: [
    'Netrota uygulamasını telefonunuza yükleyin.',
    'Karekodu okutun ya da kodu uygulamaya yazın.',
    'Kendinize bir şifre belirleyin.',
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
      'Karekodu okut ya da kodu uygulamaya yaz.',
      'Kendine bir şifre belirle.',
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
      'Scan the QR code, or enter the code in the app.',
      'Choose a password.',
    ],
    warning: 'Do not share the code.',
    expiry: 'Expires',
  },
};
