import { defineTranslations } from '../i18n/defineTranslations';

export const program = defineTranslations({
  tr: {
    priorities: {
      unit: 'net / deneme',
      evidence: '{{questionCount}} soru · {{wrong}} yanlış · {{blank}} boş',
    },
  },
  en: {
    priorities: {
      unit: 'net / exam',
      evidence: '{{questionCount}} questions · {{wrong}} wrong · {{blank}} blank',
    },
  },
});
