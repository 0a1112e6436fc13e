import type { ReactElement, ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Column, Row } from './layout';
import { GARMENT_ASPECT_RATIO, radii, spacing, useColors } from './theme';

interface SkeletonBlockProps {
  width?: DimensionValue;
  /** Defaults to one line of text, unless `aspectRatio` is set. */
  height?: number;
  aspectRatio?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  aspectRatio,
  height = aspectRatio ? undefined : 12,
  radius = radii.image,
}: SkeletonBlockProps): ReactElement {
  const backgroundColor = useColors().surface;
  return <View style={{ width, height, aspectRatio, borderRadius: radius, backgroundColor }} />;
}

/** Announces its blocks as one "Loading" element. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {children}
    </View>
  );
}

const ROW_COUNT = 6;

/** Blocks for a list of two-line rows. */
export function SkeletonRows({ leading }: { leading?: 'avatar' | 'garment' }): ReactElement {
  return (
    <Column hasGutter gap="xl" style={styles.rows}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md">
          {leading === 'avatar' && <SkeletonBlock width={48} height={48} radius={radii.pill} />}
          {leading === 'garment' && <SkeletonBlock width={64} aspectRatio={GARMENT_ASPECT_RATIO} />}
          <Column isFlexible gap="sm">
            <SkeletonBlock width="62%" height={14} />
            <SkeletonBlock width="38%" />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  rows: { paddingVertical: spacing.md },
});
