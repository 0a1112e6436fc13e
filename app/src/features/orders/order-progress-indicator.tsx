import { ORDER_PROGRESS_STATUSES, type OrderStatus } from '@toile/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../ui';

const TICKS_PER_STEP = 10;
const TICK_COUNT = (ORDER_PROGRESS_STATUSES.length - 1) * TICKS_PER_STEP + 1;
const TICK_INTERVAL = 6;
const MAJOR_TICK = { width: 2, height: 16 };
const MINOR_TICK = { width: 1.25, height: 7 };
const VIEW_BOX_WIDTH = (TICK_COUNT - 1) * TICK_INTERVAL + MAJOR_TICK.width;

const TICK_PATHS = Array.from({ length: TICK_COUNT }, (_, index) => {
  const { width, height } = index % TICKS_PER_STEP === 0 ? MAJOR_TICK : MINOR_TICK;
  const x = index * TICK_INTERVAL + (MAJOR_TICK.width - width) / 2;
  return `M${x} ${MAJOR_TICK.height}v${-height}h${width}v${height}z`;
});

/** A tape measure with a major tick for each status. Renders nothing for a cancelled order. */
export function OrderProgressIndicator({ status }: { status: OrderStatus }): ReactElement | null {
  const colors = useColors();
  if (status === 'cancelled') return null;
  const stepIndex = ORDER_PROGRESS_STATUSES.indexOf(status);
  const reachedTickCount = stepIndex * TICKS_PER_STEP + 1;

  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${ORDER_PROGRESS_STATUSES.length}`}
    >
      <Svg
        width="100%"
        height={MAJOR_TICK.height}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${MAJOR_TICK.height}`}
        preserveAspectRatio="none"
      >
        <Path d={TICK_PATHS.slice(0, reachedTickCount).join('')} fill={colors.accent} />
        <Path d={TICK_PATHS.slice(reachedTickCount).join('')} fill={colors.mark} />
      </Svg>
    </View>
  );
}
