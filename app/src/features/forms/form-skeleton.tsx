import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SkeletonBlock, radii, sizes, spacing } from '../../ui';

const FIELD_HEIGHTS = [136, sizes.control, 92, sizes.control, sizes.control];

export function FormSkeleton(): ReactElement {
  return (
    <Column hasGutter gap="xl" style={styles.fields}>
      {FIELD_HEIGHTS.map((height, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="28%" />
          <SkeletonBlock height={height} radius={radii.input} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ fields: { paddingTop: spacing.md } });
