import { MEASUREMENT_KEYS } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row, SkeletonBlock, radii, sizes, spacing } from '../../ui';

export function MeasurementFormSkeleton(): ReactElement {
  return (
    <Column hasGutter gap="md" style={styles.skeleton}>
      <SkeletonBlock width="20%" />
      <SkeletonBlock height={sizes.control} radius={radii.input} />
      {MEASUREMENT_KEYS.map((key) => (
        <Row key={key} justify="space-between">
          <SkeletonBlock width="22%" />
          <SkeletonBlock width="54%" height={sizes.control} radius={radii.input} />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingTop: spacing.md } });
