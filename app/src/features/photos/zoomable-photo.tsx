import type { Image } from '@toile/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Photo } from './photo';
import { MOTION_DURATION_MS } from '../../ui';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 10;

interface Zoom {
  scale: number;
  /** The offset of the photo's centre from the centre of the page. */
  x: number;
  y: number;
}

/** Centres a photo that is shorter than the page, and keeps a longer one's edges outside it. */
function clampOffset(offset: number, photoLength: number, pageLength: number): number {
  'worklet';
  const maxOffset = Math.max(photoLength - pageLength, 0) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

interface ZoomablePhotoProps {
  image: Image;
  accessibilityLabel: string;
  /** The size of the page, in points. */
  width: number;
  height: number;
  /** While true, a drag moves the photo instead of turning the page. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** One page of the viewer. A pinch or a double tap zooms around the fingers. */
export function ZoomablePhoto({
  height,
  isZoomed,
  onZoomChange,
  ...photoProps
}: ZoomablePhotoProps): ReactElement {
  const { image, width } = photoProps;
  const pointsPerPixel = Math.min(width / image.width, height / image.height);
  const photoWidth = image.width * pointsPerPixel;
  const photoHeight = image.height * pointsPerPixel;
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });

  function clampZoom({ scale, x, y }: Zoom): Zoom {
    'worklet';
    return {
      scale,
      x: clampOffset(x, photoWidth * scale, width),
      y: clampOffset(y, photoHeight * scale, height),
    };
  }

  /** The zoom at `requestedScale` that leaves the point under (`focalX`, `focalY`) in position. */
  function calculateZoom(requestedScale: number, focalX: number, focalY: number): Zoom {
    'worklet';
    const current = zoom.get();
    const scale = Math.min(Math.max(requestedScale, 1), MAX_SCALE);
    const ratio = scale / current.scale;
    return clampZoom({
      scale,
      x: current.x * ratio + (focalX - width / 2) * (1 - ratio),
      y: current.y * ratio + (focalY - height / 2) * (1 - ratio),
    });
  }

  // The Babel plugin turns these callbacks into worklets, which run on the UI thread.
  const pinchGesture = usePinchGesture({
    onActivate: () => scheduleOnRN(onZoomChange, true),
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      zoom.set(calculateZoom(zoom.get().scale * scaleChange, focalX, focalY)),
    onDeactivate: () => scheduleOnRN(onZoomChange, zoom.get().scale > 1),
  });
  const panGesture = usePanGesture({
    enabled: isZoomed,
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }));
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const targetZoom = calculateZoom(isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y);
      zoom.set(withTiming({ ...targetZoom }, { duration: MOTION_DURATION_MS }));
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture);
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={zoomStyle}>
          <Photo
            {...photoProps}
            sourceWidth={width * MAX_SCALE}
            aspectRatio={width / height}
            radius={0}
            contentFit="contain"
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
