import { defineTranslations } from '../i18n/defineTranslations';

export const reports = defineTranslations({ tr: {}, en: {} });
