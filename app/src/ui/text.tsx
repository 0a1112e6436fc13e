import { type ReactElement, createContext, use } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type ColorName, useColors } from './theme';
import { type TextVariant, typography } from './typography';

export const MAX_FONT_SCALE = 2;
/** For text that is pinned or shares a narrow row, where more would crowd out the content. */
export const COMPACT_MAX_FONT_SCALE = 1.5;

/** The default `maxFontSizeMultiplier` of each `Text`. A pinned footer lowers it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Equal-width digits, for amounts and measurements. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
