import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { FormToolbar } from './components/screen/FormToolbar';
import { CrashScreen } from './components/states/CrashScreen';
import { ToastHost } from './components/ToastHost';
import { useDeviceEvents } from './hooks/useDeviceEvents';
import { useLocale } from './hooks/useFormatter';
import { ServicesContext, useServices } from './hooks/useServices';
import { setLanguage } from './i18n';
import { SignedInApp } from './navigation/SignedInApp';
import { SignedOutApp } from './navigation/SignedOutApp';
import { createAppServices } from './services/appServices';
import type { PlatformServices } from './services/platformServices';
import { deleteQueryCache } from './services/queryPersistence';
import { useSessionStore } from './store/sessionStore';
import { useTheme } from './theme/useTheme';
import { showErrorToast } from './utils/toast';

function SessionSwitch(): ReactNode {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const user = useSessionStore((state) => state.user);
  const locale = useLocale();
  const [isRestored, setIsRestored] = useState(false);

  useDeviceEvents();
  useLayoutEffect(() => setLanguage(locale, user?.role), [locale, user?.role]);
  useEffect(() => {
    services.session
      .restoreSession()
      .then(() => setIsRestored(true))
      .finally(() => void services.hideSplashScreen())
      .catch(showBoundary);
  }, [services, showBoundary]);

  if (!isRestored) return null;
  return user ? <SignedInApp key={user.id} user={user} /> : <SignedOutApp />;
}

/** The entry point supplies `services` and the safe area context. */
export function App({ services }: { services: PlatformServices }): ReactNode {
  const [appServices] = useState(() => createAppServices(services));
  const { colorScheme } = useTheme();

  // A cached response that crashes a screen is rendered before it can be refetched, so every retry would fail.
  function discardQueryCache(): void {
    const { user } = useSessionStore.getState();
    if (user) deleteQueryCache(services.storage, user.id).catch(showErrorToast);
  }

  return (
    <ServicesContext value={appServices}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
          <ErrorBoundary FallbackComponent={CrashScreen} onReset={discardQueryCache}>
            <SessionSwitch />
          </ErrorBoundary>
          <FormToolbar />
          <ToastHost />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
