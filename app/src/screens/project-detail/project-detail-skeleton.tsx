import { ORDER_PROGRESS_STATUSES } from '@toile/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SUMMARY_PHOTO_WIDTH } from './project-summary';
import { Column, GARMENT_ASPECT_RATIO, Row, SkeletonBlock, radii, sizes, spacing } from '../../ui';

export function ProjectDetailSkeleton(): ReactElement {
  return (
    <Column hasGutter gap="gutter" style={styles.container}>
      <Row gap="md">
        <SkeletonBlock width={SUMMARY_PHOTO_WIDTH} aspectRatio={GARMENT_ASPECT_RATIO} />
        <Column isFlexible gap="sm">
          <SkeletonBlock width="75%" height={22} />
          <SkeletonBlock width="50%" />
          <SkeletonBlock width={90} height={sizes.chip} radius={radii.pill} />
        </Column>
      </Row>
      <SkeletonBlock height={82} radius={radii.card} />
      {ORDER_PROGRESS_STATUSES.map((status) => (
        <Row key={status} gap="md">
          <SkeletonBlock width={12} radius={radii.pill} />
          <SkeletonBlock width="32%" height={14} />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingTop: spacing.sm } });
