import { defineTranslations } from '../i18n/defineTranslations';

export const quizzes = defineTranslations({ tr: {}, en: {} });
