import { useIsFocused } from '@react-navigation/native';
import type { Image } from '@toile/contract';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { calculatePageIndex, describePhotoPosition } from './photo-pages';
import { ZoomablePhoto } from './zoomable-photo';
import {
  Header,
  IconButton,
  MOTION_DURATION_MS,
  Portal,
  createStyles,
  sizes,
  useDismissGesture,
  useHardwareBack,
} from '../../ui';

/** The drag distances at which each part has become transparent. */
const BACKDROP_FADE_DISTANCE = 400;
const HEADER_FADE_DISTANCE = 60;

interface PhotoViewerProps {
  images: Image[];
  /** The photo to open on; null while the viewer is closed. */
  index: number | null;
  onClose: () => void;
}

function ViewerContent({
  images,
  index: initialIndex,
  onClose,
}: PhotoViewerProps & { index: number }): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  useHardwareBack(true, onClose);
  useEffect(() => Keyboard.dismiss(), []);

  const dragOffset = useSharedValue(0);
  const dismissGesture = useDismissGesture({
    dragOffset,
    onDismiss: onClose,
    testID: 'photo-viewer-drag',
    isEnabled: !isZoomed,
  });
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - dragOffset.get() / BACKDROP_FADE_DISTANCE),
  }));
  const headerStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - dragOffset.get() / HEADER_FADE_DISTANCE),
  }));
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  return (
    <Animated.View
      role="dialog"
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      onAccessibilityEscape={onClose}
      style={styles.fill}
    >
      <StatusBar style="auto" />
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]} />
      <Animated.View style={headerStyle}>
        <Header
          title={images.length > 1 ? `${pageIndex + 1} of ${images.length}` : undefined}
          leading={<IconButton icon={X} label="Close" onPress={onClose} />}
        />
      </Animated.View>
      <GestureDetector gesture={dismissGesture} touchAction="pan-x">
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, dragStyle]}>
            <FlatList
              horizontal
              pagingEnabled
              scrollEnabled={!isZoomed}
              showsHorizontalScrollIndicator={false}
              data={images}
              keyExtractor={(_image, index) => String(index)}
              initialScrollIndex={initialIndex}
              initialNumToRender={1}
              windowSize={3}
              getItemLayout={(_images, index) => ({ index, length: width, offset: width * index })}
              onScroll={(event) => setPageIndex(calculatePageIndex(event, images.length))}
              renderItem={({ item, index }) => (
                <ZoomablePhoto
                  image={item}
                  width={width}
                  height={height - top - sizes.control - bottom}
                  accessibilityLabel={describePhotoPosition(index, images.length)}
                  isZoomed={isZoomed}
                  onZoomChange={setIsZoomed}
                />
              )}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

/** Uncropped photos over the whole screen, with swipe, pinch, double tap and drag to close. */
export function PhotoViewer({ index, ...props }: PhotoViewerProps): ReactElement | null {
  // A link or a notification can open another screen while the viewer is open.
  const isFocused = useIsFocused();
  if (index === null || !isFocused) return null;
  return (
    <Portal isModal>
      <ViewerContent index={index} {...props} />
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.background },
}));
