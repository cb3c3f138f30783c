import type { Locale } from '@netrota/core/domain/curriculum';
import { FORMATTERS, type Formatter } from '@netrota/core/domain/formatter';
import { usePreferenceStore } from '../store/preferenceStore';
import { useServices } from './useServices';

export function useLocale(): Locale {
  const { deviceInfo } = useServices();
  const preferredLocale = usePreferenceStore((state) => state.locale);
  return preferredLocale ?? (deviceInfo.languageCode === 'en' ? 'en' : 'tr');
}

export function useFormatter(): Formatter {
  return FORMATTERS[useLocale()];
}
