import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { POST_PHOTO_WIDTH } from './own-post-row';
import { Column, GARMENT_ASPECT_RATIO, Row, SkeletonBlock, spacing } from '../../ui';

const ROW_COUNT = 5;

export function OwnPostListSkeleton(): ReactElement {
  return (
    <Column hasGutter>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={POST_PHOTO_WIDTH} aspectRatio={GARMENT_ASPECT_RATIO} />
          <Column isFlexible gap="sm">
            <SkeletonBlock width="82%" height={14} />
            <SkeletonBlock width="64%" height={14} />
            <SkeletonBlock width="42%" />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.lg } });
