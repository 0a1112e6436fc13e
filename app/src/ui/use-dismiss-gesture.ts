import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from './theme';

/** A drag in another direction fails the gesture after this distance. */
const FAILURE_DISTANCE = 8;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;
/** A release that moves up this fast cancels the dismissal. */
const REVERSAL_VELOCITY = 300;

export interface DismissOptions {
  /** Receives the distance of the drag, in points. */
  dragOffset: SharedValue<number>;
  /** May decline, in which case `dragOffset` returns to 0. */
  onDismiss: () => void;
}

interface DismissGestureOptions extends DismissOptions {
  testID: string;
  isEnabled?: boolean;
  /** The default is under the 10 points at which an iOS scroll view takes the touch. */
  activationDistance?: number;
}

/** A downward drag that follows the finger on the UI thread, and dismisses if it is long or fast. */
export function useDismissGesture({
  dragOffset,
  onDismiss,
  testID,
  isEnabled = true,
  activationDistance = 8,
}: DismissGestureOptions): PanGesture {
  return usePanGesture({
    testID,
    enabled: isEnabled,
    maxPointers: 1,
    activeOffsetY: activationDistance,
    failOffsetY: -FAILURE_DISTANCE,
    failOffsetX: [-2 * activationDistance, 2 * activationDistance],
    onUpdate: ({ translationY }) => {
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const isFarOrFast = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      const isDismissed = isFarOrFast && velocityY > -REVERSAL_VELOCITY && !canceled;
      if (isDismissed) scheduleOnRN(onDismiss);
      // The delay lets the exit animation start from the released position.
      const delayMs = isDismissed ? MOTION_DURATION_MS : 0;
      dragOffset.set(withDelay(delayMs, withTiming(0, { duration: MOTION_DURATION_MS })));
    },
  });
}
