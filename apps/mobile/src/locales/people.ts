import { defineTranslations } from '../i18n/defineTranslations';

export const people = defineTranslations({ tr: {}, en: {} });
