import type { ReactElement } from 'react';

import { SignedInNavigator } from './stack-navigators';
import { useUserRefresh } from '../features/session/use-user-refresh';

/** The signed-in screens, and the subscriptions that last as long as the session. */
export function SignedInApp(): ReactElement {
  useUserRefresh();
  return <SignedInNavigator />;
}
