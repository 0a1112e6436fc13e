import type { Image } from '@toile/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Photo } from '../../features/photos/photo';
import { Column, GARMENT_ASPECT_RATIO, Row, SkeletonBlock, createStyles, spacing } from '../../ui';

const PHOTO_WIDTH = 76;
const SKELETON_ROW_COUNT = 5;

interface ProjectRowLayoutProps {
  /** Undefined draws a skeleton block. */
  image: Image | undefined;
  /** Aligned with the bottom of the photo. */
  footer: ReactNode;
  children: ReactNode;
}

export function ProjectRowLayout({ image, footer, children }: ProjectRowLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md" align="stretch" style={styles.row}>
      {image ? (
        <Photo image={image} width={PHOTO_WIDTH} />
      ) : (
        <SkeletonBlock width={PHOTO_WIDTH} height={PHOTO_WIDTH / GARMENT_ASPECT_RATIO} />
      )}
      <Column isFlexible gap="sm" justify="space-between">
        {children}
        {footer}
      </Column>
    </Row>
  );
}

export function ProjectsSkeleton(): ReactElement[] {
  return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
    <ProjectRowLayout key={index} image={undefined} footer={<SkeletonBlock />}>
      <Column gap="sm">
        <SkeletonBlock width="62%" height={14} />
        <SkeletonBlock width="38%" />
      </Column>
    </ProjectRowLayout>
  ));
}

const useStyles = createStyles((colors) => ({
  row: {
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
