import { type ViewStyle, useWindowDimensions } from 'react-native';

/**
 * For a child of a wrapping `Row`. It fills the line, and its siblings wrap once they would leave it
 * less than `minWidth`, which scales with the text.
 */
export function useMinWidthStyle(minWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale, minWidth: 0 };
}
