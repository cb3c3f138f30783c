import 'intl-pluralrules';
import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Locale } from '@netrota/core/domain/curriculum';
import type { UserRole } from '@netrota/core/domain/users';
import { NAMESPACES } from '../locales/namespaces';

type Namespaces = typeof NAMESPACES;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof Namespaces]: Namespaces[Name]['tr'] };
  }
}

// A variant of Turkish: i18next looks a key up here first, then in `tr`.
const INFORMAL_TURKISH = 'tr-informal';

function collectResources(language: 'tr' | 'trInformal' | 'en'): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, translations]) => [name, translations[language] ?? {}]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'tr',
  fallbackLng: 'tr',
  defaultNS: 'common',
  // An error code's text is in the namespace of the area that raises it.
  fallbackNS: Object.keys(NAMESPACES),
  resources: {
    tr: collectResources('tr'),
    [INFORMAL_TURKISH]: collectResources('trInformal'),
    en: collectResources('en'),
  },
  interpolation: { escapeValue: false },
});

export function setLanguage(locale: Locale, role: UserRole | undefined): void {
  void i18n.changeLanguage(locale === 'tr' && role === 'student' ? INFORMAL_TURKISH : locale);
}
