import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SkeletonBlock, radii, spacing } from '../../ui';

const CARD_HEIGHT = 164;

export function MeasurementsSkeleton(): ReactElement {
  return (
    <Column hasGutter gap="md" style={styles.skeleton}>
      <SkeletonBlock height={CARD_HEIGHT} radius={radii.card} />
      <SkeletonBlock height={CARD_HEIGHT} radius={radii.card} />
    </Column>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingTop: spacing.md } });
