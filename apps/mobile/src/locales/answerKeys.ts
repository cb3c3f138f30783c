import { defineTranslations } from '../i18n/defineTranslations';

export const answerKeys = defineTranslations({ tr: {}, en: {} });
