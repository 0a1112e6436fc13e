import { MAX_RATING } from '@toile/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row } from '../../ui';

export const RATINGS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function StarRow({ rating }: { rating: number }): ReactElement {
  return (
    <Row accessible role="img" aria-label={`${rating} of ${MAX_RATING} stars`} style={styles.row}>
      {RATINGS.map((value) => (
        <Icon
          key={value}
          source={Star}
          size={14}
          color={value <= rating ? 'text' : 'mark'}
          isFilled
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 2 } });
