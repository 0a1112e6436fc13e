import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FloatingHeader, Screen } from '../../ui';
import { QueryFallback } from '../loading/query-fallback';

/** A screen with a cover while it has nothing to display. Its skeleton reaches the top edge. */
export function CoverFallback(props: ComponentProps<typeof QueryFallback>): ReactElement {
  return (
    <Screen>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <QueryFallback {...props} />
      </ScrollView>
      <FloatingHeader />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
