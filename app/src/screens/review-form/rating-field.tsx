import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../features/formatting/numbers';
import { RATINGS } from '../../features/reviews/star-row';
import {
  Field,
  type FieldRefProps,
  Icon,
  Row,
  Touchable,
  playSelectionHaptic,
  sizes,
  spacing,
} from '../../ui';

const RATING_NAMES = ['Poor', 'Fair', 'Good', 'Very good', 'Excellent'];

interface RatingFieldProps extends FieldRefProps {
  /** 0 until a star is chosen. */
  value: number;
  error: string | undefined;
  onChange: (rating: number) => void;
}

export function RatingField({ value, error, onChange, ref }: RatingFieldProps): ReactElement {
  const emptyColor = error ? 'danger' : 'inputBorder';
  return (
    <Field
      ref={ref}
      label="Your rating"
      hint={RATING_NAMES[value - 1] ?? 'Tap a star'}
      error={error}
    >
      <Row role="radiogroup" aria-label="Your rating" style={styles.stars}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={formatCount(rating, 'star')}
            aria-checked={rating === value}
            onPress={() => {
              playSelectionHaptic();
              onChange(rating);
            }}
            style={styles.star}
          >
            <Icon
              source={Star}
              size={38}
              strokeWidth={1.1}
              color={rating <= value ? 'accent' : emptyColor}
              isFilled={rating <= value}
            />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  stars: { marginLeft: -spacing.sm },
  star: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.touchTarget,
  },
});
