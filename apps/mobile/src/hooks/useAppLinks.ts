import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { parseAppLink, type AppLink } from '@netrota/core/domain/appLinks';
import { showErrorToast, showToast } from '../utils/toast';

// The system returns the launch URL on every call, so each sign-in and sign-out would open it again.
let handledLaunchUrl: string | null = null;

/**
 * Calls `onLink` for the link that launched the app and for each later one. React Navigation's `linking`
 * option does not fit: it would reopen the launch URL each time that the signed-out navigator mounts.
 */
export function useAppLinks(onLink: (link: AppLink) => void): void {
  const handleUrl = useEffectEvent((url: string) => {
    const link = parseAppLink(url);
    if (link) onLink(link);
  });

  useEffect(() => {
    Linking.getInitialURL()
      .then((url) => {
        if (!url || url === handledLaunchUrl) return;
        handledLaunchUrl = url;
        handleUrl(url);
      })
      .catch(showErrorToast);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
}

/** Both links start a session, so a signed-in user is told to sign out first. */
export function useSignedInLinkNotice(): void {
  const { t } = useTranslation('auth');
  useAppLinks(() => showToast(t('signOutForLink'), 'error'));
}
