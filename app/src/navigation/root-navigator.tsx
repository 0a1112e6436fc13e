import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';

import { useIsOnline } from '../api/connectivity';
import { OFFLINE_TITLE } from '../api/error-text';
import { useSessionStore } from '../features/session/session-context';
import { SessionProvider } from '../features/session/session-provider';
import {
  OfflineReasonContext,
  OverlayProvider,
  useAnnouncement,
  useColors,
  useIsDarkScheme,
} from '../ui';
import { SignedInApp } from './signed-in-app';
import { SignedOutNavigator } from './stack-navigators';

/** Announces the loss of the connection once, since every mounted screen has its own banner. */
function OfflineReasonProvider({ children }: { children: ReactNode }): ReactElement {
  const reason = useIsOnline() ? undefined : OFFLINE_TITLE;
  useAnnouncement(reason);
  return <OfflineReasonContext value={reason}>{children}</OfflineReasonContext>;
}

export const RootNavigator = observer(function RootNavigator(): ReactElement | null {
  const { isRestored, session } = useSessionStore();
  const { background } = useColors();
  const baseTheme = useIsDarkScheme() ? DarkTheme : DefaultTheme;
  if (!isRestored) return null;

  return (
    <SessionProvider key={session?.token} session={session}>
      <NavigationContainer
        theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
        documentTitle={{ enabled: false }}
        onReady={hideSplashScreen}
      >
        <OfflineReasonProvider>
          <OverlayProvider>{session ? <SignedInApp /> : <SignedOutNavigator />}</OverlayProvider>
        </OfflineReasonProvider>
      </NavigationContainer>
    </SessionProvider>
  );
});
