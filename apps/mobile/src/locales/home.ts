import { defineTranslations } from '../i18n/defineTranslations';

export const home = defineTranslations({
  tr: { openMenu: 'Menüyü aç', greeting: 'Merhaba, {{name}}' },
  en: { openMenu: 'Open menu', greeting: 'Hello, {{name}}' },
});
