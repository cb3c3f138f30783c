import { defineTranslations } from '../i18n/defineTranslations';

export const schedule = defineTranslations({ tr: {}, en: {} });
