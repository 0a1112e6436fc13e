import type { Image } from '@toile/contract';
import { type ReactElement, useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';

import { Photo } from './photo';
import { calculatePageIndex, describePhotoPosition } from './photo-pages';
import { Text, Touchable, createStyles, radii, spacing } from '../../ui';

/** Delays the pressed state, so that the start of a swipe does not dim the photo. */
const PRESS_DELAY_MS = 130;

interface PageIndicatorProps {
  index: number;
  pageCount: number;
}

function PageCounter({ index, pageCount }: PageIndicatorProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.counter}>
      <Text variant="microStrong" color="onPhoto" isTabular>
        {`${index + 1}/${pageCount}`}
      </Text>
    </View>
  );
}

function PageDots({ index, pageCount }: PageIndicatorProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.dots}>
      {Array.from({ length: pageCount }, (_, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, dotIndex !== index && styles.inactiveDot]} />
      ))}
    </View>
  );
}

interface PhotoCarouselProps {
  images: Image[];
  indicator: 'counter' | 'dots';
  /** The number of photos that are requested before any swipe. */
  initialPhotoCount: number;
  /** What a press does, for screen readers. */
  accessibilityHint: string;
  onPressPhoto: (index: number) => void;
}

/** Full-width photos that page horizontally. A swipe requests them up to one page ahead. */
export function PhotoCarousel({
  images,
  indicator,
  initialPhotoCount,
  accessibilityHint,
  onPressPhoto,
}: PhotoCarouselProps): ReactElement {
  const { width } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [swipedPhotoCount, setSwipedPhotoCount] = useState(0);
  const requestedPhotoCount = Math.max(initialPhotoCount, swipedPhotoCount);
  const PageIndicator = indicator === 'counter' ? PageCounter : PageDots;

  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={images.length > 1}
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => {
          const index = calculatePageIndex(event, images.length);
          setPageIndex(index);
          setSwipedPhotoCount((count) => Math.max(count, index + 2));
        }}
      >
        {images.map((image, index) => (
          <Touchable
            key={index}
            aria-label={describePhotoPosition(index, images.length)}
            accessibilityHint={accessibilityHint}
            unstable_pressDelay={PRESS_DELAY_MS}
            onPress={() => onPressPhoto(index)}
          >
            <Photo
              image={image}
              width={width}
              radius={0}
              isDeferred={index >= requestedPhotoCount}
            />
          </Touchable>
        ))}
      </ScrollView>
      {images.length > 1 && <PageIndicator index={pageIndex} pageCount={images.length} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  counter: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
  dots: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.onPhoto },
  inactiveDot: { opacity: 0.5 },
}));
