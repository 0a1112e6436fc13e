import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SkeletonBlock, SkeletonRows, radii, spacing } from '../../ui';

export function DashboardSkeleton(): ReactElement {
  return (
    <>
      <Column hasGutter gap="xl" style={styles.header}>
        <SkeletonBlock height={260} radius={radii.card} />
        <SkeletonBlock width="45%" height={22} />
      </Column>
      <SkeletonRows leading="garment" />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.sm } });
