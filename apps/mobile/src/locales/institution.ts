import { defineTranslations } from '../i18n/defineTranslations';

export const institution = defineTranslations({ tr: {}, en: {} });
