import { defineTranslations } from '../i18n/defineTranslations';

export const school = defineTranslations({ tr: {}, en: {} });
