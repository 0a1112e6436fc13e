import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { type ColorName, useColors } from './theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  strokeWidth?: number;
}

export function Icon({
  source: Source,
  size = 22,
  color = 'text',
  isFilled,
  strokeWidth = 1.6,
}: IconProps): ReactElement {
  const colorValue = useColors()[color];
  return (
    <Source
      aria-hidden
      size={size}
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
}
