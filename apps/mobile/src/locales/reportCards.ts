import { defineTranslations } from '../i18n/defineTranslations';

export const reportCards = defineTranslations({ tr: {}, en: {} });
