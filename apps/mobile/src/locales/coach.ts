import { defineTranslations } from '../i18n/defineTranslations';

export const coach = defineTranslations({ tr: {}, en: {} });
