import type { Review } from '@toile/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StarRow } from './star-row';
import { Column, Row, Text, createStyles, spacing } from '../../ui';
import { formatLongDate } from '../formatting/dates';

interface ReviewCardProps {
  review: Review;
  /** Who wrote it, or which store it is about. */
  heading: ReactNode;
  /** An icon button at the end of the heading's line. */
  action?: ReactNode;
  /** Buttons under the text. */
  children?: ReactNode;
}

export function ReviewCard({ review, heading, action, children }: ReviewCardProps): ReactElement {
  const styles = useStyles();
  const date = formatLongDate(review.updatedAt);
  return (
    <Column gap="sm" style={styles.card}>
      <Row>
        <Column isFlexible>{heading}</Column>
        {action ? <View style={styles.action}>{action}</View> : null}
      </Row>
      <Row gap="sm" isWrapping>
        <StarRow rating={review.rating} />
        <Text variant="caption" color="textSecondary">
          {review.updatedAt === review.createdAt ? date : `Edited ${date}`}
        </Text>
      </Row>
      {review.text ? <Text>{review.text}</Text> : null}
      {children}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    marginHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  action: { marginRight: -10 },
}));
