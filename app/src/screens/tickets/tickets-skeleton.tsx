import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, SkeletonBlock, radii, sizes, spacing } from '../../ui';

const ROW_COUNT = 4;

export function TicketsSkeleton(): ReactElement {
  return (
    <Column hasGutter>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Column key={index} gap="sm" style={styles.row}>
          <SkeletonBlock width="70%" height={16} />
          <SkeletonBlock />
          <SkeletonBlock width="84%" />
          <Row gap="sm">
            <SkeletonBlock width={64} height={sizes.chip} radius={radii.pill} />
            <SkeletonBlock width="40%" />
          </Row>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.gutter } });
