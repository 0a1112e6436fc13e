import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { type Rating, describeRating, formatAverageRating } from './rating';
import { useStarSize } from './star-row';
import { Icon, Row, Text } from '../../ui';

/** "4.0 (1)" after a star, or "No reviews yet". */
export function RatingLabel({ rating }: { rating: Rating }): ReactElement {
  const starSize = useStarSize();
  if (rating.ratingCount === 0) {
    return (
      <Text variant="caption" color="textSecondary">
        {describeRating(rating)}
      </Text>
    );
  }

  return (
    <Row accessible aria-label={describeRating(rating)} gap="xs">
      <Icon source={Star} size={starSize} isFilled />
      <Text variant="caption" color="textSecondary">
        <Text variant="captionStrong">{formatAverageRating(rating)}</Text>
        {` (${rating.ratingCount})`}
      </Text>
    </Row>
  );
}
