import { defineTranslations } from '../i18n/defineTranslations';

export const account = defineTranslations({ tr: {}, en: {} });
