import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, SkeletonBlock, radii, sizes, spacing } from '../../ui';

const ROW_COUNT = 4;

export function TicketsSkeleton(): ReactElement {
  return (
    <Column hasGutter>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Column key={index} gap="sm" style={styles.row}>
          <Row gap="md" align="flex-start">
            <Column isFlexible gap="sm">
              <SkeletonBlock width="80%" height={16} />
              <SkeletonBlock width="48%" />
            </Column>
            <SkeletonBlock width={64} height={sizes.chip} radius={radii.pill} />
          </Row>
          <SkeletonBlock />
          <SkeletonBlock width="70%" />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.gutter } });
