import { MAX_RATING } from '@toile/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, Icon, Row } from '../../ui';

const STAR_SIZE = 14;

export const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

/** A star stands for text, so it grows with the font scale. */
export function useStarSize(): number {
  const { fontScale } = useWindowDimensions();
  return STAR_SIZE * Math.min(fontScale, COMPACT_MAX_FONT_SCALE);
}

export function StarRow({ rating }: { rating: number }): ReactElement {
  const starSize = useStarSize();
  return (
    <Row accessible role="img" aria-label={`${rating} of ${MAX_RATING} stars`} style={styles.row}>
      {RATINGS.map((value) => (
        <Icon
          key={value}
          source={Star}
          size={starSize}
          color={value <= rating ? 'text' : 'mark'}
          isFilled
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 2 } });
