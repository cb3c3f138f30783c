import { defineTranslations } from '../i18n/defineTranslations';

export const imports = defineTranslations({ tr: {}, en: {} });
