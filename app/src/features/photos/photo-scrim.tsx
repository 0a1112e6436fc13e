import { type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from '../../ui';

/** Fills its parent with a gradient that is darkest at the top, for light marks on any photograph. */
export function PhotoScrim(): ReactElement {
  const gradientId = useId();
  const { photoScrim } = useColors();
  return (
    <Svg aria-hidden width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset="0" stopColor={photoScrim} stopOpacity={0.62} />
          <Stop offset="0.4" stopColor={photoScrim} stopOpacity={0.4} />
          <Stop offset="0.75" stopColor={photoScrim} stopOpacity={0.1} />
          <Stop offset="1" stopColor={photoScrim} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
