import { defineTranslations } from '../i18n/defineTranslations';

export const notifications = defineTranslations({ tr: {}, en: {} });
