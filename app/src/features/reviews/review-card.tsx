import type { Review } from '@toile/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StarRow } from './star-row';
import {
  Column,
  ExpandableText,
  Row,
  SkeletonBlock,
  Text,
  createStyles,
  radii,
  sizes,
  spacing,
} from '../../ui';
import { formatLongDate } from '../formatting/dates';

const SKELETON_CARD_COUNT = 4;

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
      {review.text ? (
        // The key collapses the text when the list recycles this card for another review.
        <ExpandableText key={review.id} text={review.text} collapsedLineCount={4} />
      ) : null}
      {children}
    </Column>
  );
}

export function ReviewListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Column>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Column key={index} gap="md" style={styles.card}>
          <Row gap="md" style={styles.skeletonHeading}>
            <SkeletonBlock width={36} height={36} radius={radii.pill} />
            <SkeletonBlock width="36%" height={14} />
          </Row>
          <SkeletonBlock width="54%" />
          <SkeletonBlock width="94%" />
          <SkeletonBlock width="72%" />
        </Column>
      ))}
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
  skeletonHeading: { height: sizes.touchTarget },
}));
