import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { authRoutes } from '@netrota/core/api/auth';
import { LOCALES } from '@netrota/core/domain/curriculum';
import { App } from '../../apps/mobile/src/App';
import { createAppServices } from '../../apps/mobile/src/services/appServices';
import { setPreferences, THEME_PREFERENCES } from '../../apps/mobile/src/store/preferenceStore';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { browserServices } from './browserServices';
import { renderPage } from './renderPage';

const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Applies `?login=`, `?locale=` and `?theme=`, then removes them so that a reload is a plain restart. */
async function applyLaunchParameters(): Promise<void> {
  const parameters = new URLSearchParams(location.search);
  history.replaceState(null, '', location.pathname);
  const { session, api } = createAppServices(browserServices);
  await session.restoreSession();

  const locale = LOCALES.find((value) => value === parameters.get('locale'));
  if (locale) setPreferences({ locale });
  const theme = THEME_PREFERENCES.find((value) => value === parameters.get('theme'));
  if (theme) setPreferences({ theme });

  const [, login] = Object.entries(TEST_LOGINS).find(([name]) => name === parameters.get('login')) ?? [];
  if (!login) return;
  const newSession = await api.callRoute(authRoutes.login, {
    body: { email: login.email, password: TEST_PASSWORD },
  });
  if (session.getAccessToken()) await session.signOut();
  await session.saveSession(newSession);
}

function Phone(): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <App services={browserServices} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

await applyLaunchParameters().finally(() => renderPage(<Phone />));
