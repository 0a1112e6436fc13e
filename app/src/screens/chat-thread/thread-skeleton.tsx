import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SkeletonBlock, radii, spacing } from '../../ui';

const BUBBLES = [
  { align: 'flex-end', width: '68%', height: 62 },
  { align: 'flex-start', width: '74%', height: 62 },
  { align: 'flex-start', width: '46%', height: 40 },
  { align: 'flex-end', width: '54%', height: 40 },
  { align: 'flex-start', width: '62%', height: 40 },
] as const;

export function ThreadSkeleton(): ReactElement {
  return (
    <Column isFlexible hasGutter gap="md" justify="flex-end" style={styles.skeleton}>
      {BUBBLES.map(({ align, width, height }) => (
        <Column key={width} align={align}>
          <SkeletonBlock width={width} height={height} radius={radii.sheet} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingBottom: spacing.lg } });
