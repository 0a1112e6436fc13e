import { MAX_RATING } from '@toile/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { type Rating, formatAverageRating } from './rating';
import { useStarSize } from './star-row';
import { Icon, Row, Text } from '../../ui';
import { formatCount } from '../formatting/numbers';

/** "4.0 (1)" after a star, or "No reviews yet". */
export function RatingLabel({ rating }: { rating: Rating }): ReactElement {
  const starSize = useStarSize();
  if (rating.ratingCount === 0) {
    return (
      <Text variant="caption" color="textSecondary">
        No reviews yet
      </Text>
    );
  }

  const average = formatAverageRating(rating);
  return (
    <Row
      accessible
      aria-label={`Rated ${average} of ${MAX_RATING}, ${formatCount(rating.ratingCount, 'review')}`}
      gap="xs"
    >
      <Icon source={Star} size={starSize} isFilled />
      <Text variant="caption" color="textSecondary">
        <Text variant="captionStrong">{average}</Text>
        {` (${rating.ratingCount})`}
      </Text>
    </Row>
  );
}
