import { hide as hideSplashScreen } from 'expo-splash-screen';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState, Screen } from '../../ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <EmptyState
        icon={Unplug}
        title="Something went wrong"
        description="Your orders and measurements are safe. Restart to carry on."
        action={{ label: 'Restart Toile', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
