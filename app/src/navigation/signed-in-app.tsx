import type { ReactElement } from 'react';

import { SignedInNavigator } from './stack-navigators';
import { OutboxProvider } from '../features/chat/outbox-provider';
import { useDeepLinks } from '../features/links/use-deep-links';
import { ServerConnectionProvider } from '../features/notifications/server-connection';
import { useAppIconBadge } from '../features/notifications/use-app-icon-badge';
import { usePushNavigation } from '../features/notifications/use-push-navigation';
import { usePushRegistration } from '../features/notifications/use-push-registration';
import { useUserRefresh } from '../features/session/use-user-refresh';

/** A sibling of the navigator, so that a subscription's update does not re-render it. */
function SessionSubscriptions(): null {
  useUserRefresh();
  useDeepLinks();
  usePushRegistration();
  usePushNavigation();
  useAppIconBadge();
  return null;
}

/** The signed-in screens, and the subscriptions that last as long as the session. */
export function SignedInApp(): ReactElement {
  return (
    <OutboxProvider>
      <ServerConnectionProvider>
        <SignedInNavigator />
        {/* After the navigator, whose effects must have run before a subscription navigates. */}
        <SessionSubscriptions />
      </ServerConnectionProvider>
    </OutboxProvider>
  );
}
