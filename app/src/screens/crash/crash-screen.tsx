import { hide as hideSplashScreen } from 'expo-splash-screen';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, Screen } from '../../ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState
          icon={Unplug}
          title="Something went wrong"
          description="Your projects and measurements are safe. Restart to carry on."
          action={{ label: 'Restart Toile', onPress: resetErrorBoundary }}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
