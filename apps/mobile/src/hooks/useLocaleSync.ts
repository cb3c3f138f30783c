import { useEffect } from 'react';
import { useUpdatePreferences } from './queries/useAccount';
import { useLocale } from './useFormatter';
import { useIsOnline } from './useIsOnline';
import { useUser } from './useUser';

/** Keeps the server's `user.locale`, the language of notifications and mail, equal to the app's language. */
export function useLocaleSync(): void {
  const locale = useLocale();
  const serverLocale = useUser().locale;
  const isOnline = useIsOnline();
  const { mutate: updatePreferences } = useUpdatePreferences();

  // A failure needs no message: the next reconnection or app start repeats the request.
  useEffect(() => {
    if (isOnline && locale !== serverLocale) updatePreferences({ body: { locale } });
  }, [isOnline, locale, serverLocale, updatePreferences]);
}
