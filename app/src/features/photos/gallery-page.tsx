import type { Image } from '@toile/contract';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CoverHeader, useCoverScroll } from './cover-header';
import { PhotoCarousel } from './photo-carousel';
import { PhotoViewer } from './photo-viewer';
import { Column, GARMENT_ASPECT_RATIO, SkeletonBlock, spacing } from '../../ui';
import { ScreenScrollView } from '../loading/screen-scroll-view';

interface GalleryPageProps extends Pick<ComponentProps<typeof CoverHeader>, 'title' | 'query'> {
  images: Image[];
  headerActions: ReactNode;
  children: ReactNode;
}

/** The header and scrolling body of a screen that starts with a carousel of photos. */
export function GalleryPage({
  images,
  headerActions,
  children,
  ...headerProps
}: GalleryPageProps): ReactElement {
  const { width } = useWindowDimensions();
  const { isPastCover, onScroll } = useCoverScroll(width / GARMENT_ASPECT_RATIO);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <>
      <CoverHeader {...headerProps} isPastCover={isPastCover}>
        {headerActions}
      </CoverHeader>
      <ScreenScrollView isFullBleed onScroll={onScroll} scrollEventThrottle={32}>
        <PhotoCarousel
          images={images}
          indicator="dots"
          initialPhotoCount={2}
          accessibilityHint="Opens the photo full screen"
          onPressPhoto={setViewerIndex}
        />
        {children}
      </ScreenScrollView>
      <PhotoViewer images={images} index={viewerIndex} onClose={() => setViewerIndex(null)} />
    </>
  );
}

export function GalleryPageSkeleton(): ReactElement {
  return (
    <>
      <SkeletonBlock aspectRatio={GARMENT_ASPECT_RATIO} radius={0} />
      <Column gap="lg" style={styles.skeletonText}>
        <SkeletonBlock width="35%" />
        <SkeletonBlock width="65%" height={22} />
        <SkeletonBlock width="90%" />
        <SkeletonBlock width="75%" />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ skeletonText: { padding: spacing.gutter } });
