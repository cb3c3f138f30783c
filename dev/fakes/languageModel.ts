import { FORMATTERS } from '@netrota/core/domain/formatter';
import type { LanguageModel } from '../../apps/server/src/dependencies';

const TEXTS = {
  tr: {
    introduction: 'En çok zorlandığın konularla başlayalım:',
    steps: [
      '20 dakika konu tekrarı yap, ardından 15 kolay soru çöz.',
      'Son denemedeki yanlışlarını incele, sonra 10 soru çöz.',
      'Hafta sonu süre tutarak 20 soruluk bir test çöz.',
    ],
    noTopics: 'Henüz deneme sonucun yok. Bugün derste işlenen konuyu tekrar edip 20 soru çözebilirsin.',
    disclaimer: '(Bu, geliştirme ortamının örnek yanıtıdır; bir dil modelinden gelmez.)',
  },
  en: {
    introduction: 'Start with the topics that you find hardest:',
    steps: [
      'Review it for 20 minutes, then solve 15 easy questions.',
      'Go over your mistakes in the last exam, then solve 10 questions.',
      'Take a timed test of 20 questions at the weekend.',
    ],
    noTopics: "You have no exam results yet. Review today's lesson and solve 20 questions.",
    disclaimer: '(This reply comes from a development stand-in, not from a language model.)',
  },
};

const TOPIC_LINE_PATTERN = /^- (.+): (\d+)%$/gm;

/** Answers every question with a study plan for the weakest topics in the prompt. */
export const fakeLanguageModel: LanguageModel = {
  generateReply({ instruction, prompt }) {
    const locale = instruction.includes('Reply in English') ? 'en' : 'tr';
    const { introduction, steps, noTopics, disclaimer } = TEXTS[locale];
    const planItems = [...prompt.matchAll(TOPIC_LINE_PATTERN)]
      .slice(0, steps.length)
      .map(
        ([, name, percent], index) =>
          `${index + 1}. ${name} (${FORMATTERS[locale].formatPercent(Number(percent))})\n${steps[index]}`,
      );
    const paragraphs = planItems.length > 0 ? [introduction, ...planItems] : [noTopics];
    return Promise.resolve([...paragraphs, disclaimer].join('\n\n'));
  },
};
