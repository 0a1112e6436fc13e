import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { getCacheStorageKey } from './api/cache-persistence';
import { connectQueryManagers } from './api/connectivity';
import { PendingLinkProvider } from './features/links/pending-link-provider';
import { SessionStoreContext } from './features/session/session-context';
import { SessionStore } from './features/session/session-store';
import { RootNavigator } from './navigation/root-navigator';
import { CrashScreen } from './screens/crash/crash-screen';
import { type DeviceServices, DeviceServicesContext } from './services/device-services';
import { FONT_SOURCES } from './ui';

/** Builds the root component. Each entry point passes the services of its device. */
export function createApp(services: DeviceServices): ComponentType {
  void preventAutoHideAsync();
  connectQueryManagers(services.network);
  const sessionStore = new SessionStore(services);
  void sessionStore.restoreSession();

  /** Cached data may be what crashed the render, and would do so again after the restart. */
  function discardQueryCache(): void {
    const userId = sessionStore.session?.user.id;
    if (userId) void services.storage.removeItem(getCacheStorageKey(userId));
  }

  return function App(): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    if (!areFontsLoaded && !fontError) return null;
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar style="auto" />
            <DeviceServicesContext value={services}>
              <PendingLinkProvider>
                <ErrorBoundary FallbackComponent={CrashScreen} onReset={discardQueryCache}>
                  <SessionStoreContext value={sessionStore}>
                    <RootNavigator />
                  </SessionStoreContext>
                </ErrorBoundary>
              </PendingLinkProvider>
            </DeviceServicesContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
