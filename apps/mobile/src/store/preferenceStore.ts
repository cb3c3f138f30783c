import type { Locale } from '@netrota/core/domain/curriculum';
import { createPersistedStore } from './createPersistedStore';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

interface Preferences {
  /** `null` follows the device's language. */
  locale: Locale | null;
  theme: (typeof THEME_PREFERENCES)[number];
}

export const usePreferenceStore = createPersistedStore<Preferences>('preferences', {
  locale: null,
  theme: 'system',
});

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferenceStore.setState(changes);
}
