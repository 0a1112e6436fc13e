import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The page that covers most of a horizontally paged list, whose bounce can exceed either end. */
export function calculatePageIndex(
  { nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>,
  pageCount: number,
): number {
  const index = Math.round(nativeEvent.contentOffset.x / nativeEvent.layoutMeasurement.width);
  return Math.min(Math.max(index, 0), pageCount - 1);
}

export function describePhotoPosition(index: number, photoCount: number): string {
  return `Photo ${index + 1} of ${photoCount}`;
}
