import { defineTranslations } from '../i18n/defineTranslations';

export const analytics = defineTranslations({ tr: {}, en: {} });
