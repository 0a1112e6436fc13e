import { useWindowDimensions } from 'react-native';

const MIN_INLINE_WIDTH = 340;

/** Whether the status chips of a list go under their text. All rows agree, whatever their status. */
export function useIsChipStacked(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_INLINE_WIDTH;
}
