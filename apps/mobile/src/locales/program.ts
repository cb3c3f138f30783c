import { defineTranslations } from '../i18n/defineTranslations';

export const program = defineTranslations({ tr: {}, en: {} });
