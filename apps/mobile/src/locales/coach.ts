import { defineTranslations } from '../i18n/defineTranslations';

// Only students see the coach, so the Turkish texts are informal.
export const coach = defineTranslations({
  tr: {
    counter: 'Bugün {{count}}/{{limit}}',
    counterLabel: 'Bugün {{count}} soru sordun. Günlük sınır: {{limit}}',
    suggest: 'Ne çalışmalıyım?',
    question: 'Koça soru',
    placeholder: 'Bir soru sor…',
    send: 'Gönder',
    typing: 'Koç yazıyor',
    senders: { user: 'Sen', assistant: 'Koç' },
    empty: {
      title: 'Takıldığın yeri sor',
      message:
        'Konuları açıklar, ne çalışacağını öneririm. Yapay zekâyım, yanılabilirim. Bu sohbeti uygulamada yalnızca sen görürsün.',
    },
    failures: {
      limit: 'Bugünkü {{dailyLimit}} soru hakkını kullandın. Gece yarısı yenilenecek.',
      too_long: 'Soru en fazla {{maxLength}} karakter olabilir. Biraz kısalt.',
      invalid_input: 'Soruda desteklenmeyen bir karakter var.',
      busy: 'Koç şu an yoğun. Soru hakkın eksilmedi.',
      timeout: 'Yanıt zamanında gelmedi. Soru hakkın eksilmedi.',
      connection_needed: 'Bağlantı gerekli: koça soru sormak için internete bağlan.',
    },
    notConfigured: {
      title: 'Koç henüz kurulmamış',
      message: 'Kurumun bu özelliği açtığında sorularını burada sorabilirsin.',
      priorities: 'Önce bunlara çalış',
    },
  },
  en: {
    counter: 'Today {{count}}/{{limit}}',
    counterLabel: 'Questions asked today: {{count}} of {{limit}}',
    suggest: 'Suggest what to study',
    question: 'Your question',
    placeholder: 'Ask a question…',
    send: 'Send',
    typing: 'The coach is typing',
    senders: { user: 'You', assistant: 'Coach' },
    empty: {
      title: 'Stuck on something?',
      message:
        'I explain topics and suggest what to study. I am an AI and can be wrong. Only you can see this chat in the app.',
    },
    failures: {
      limit: "You have used today's {{dailyLimit}} questions. The limit resets at midnight.",
      too_long: 'A question can have at most {{maxLength}} characters. Shorten it.',
      invalid_input: 'The question contains an unsupported character.',
      busy: 'The coach is busy. This question was not counted.',
      timeout: 'No reply came in time. This question was not counted.',
      connection_needed: 'Connection needed: go online to ask the coach.',
    },
    notConfigured: {
      title: 'The coach is not set up',
      message: 'You can ask your questions here once your institution turns it on.',
      priorities: 'Study these first',
    },
  },
});
