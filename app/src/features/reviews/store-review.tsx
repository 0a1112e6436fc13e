import type { Review } from '@toile/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ReviewCard } from './review-card';
import { IconButton, Text, Touchable, sizes, spacing, useDialogs } from '../../ui';
import { useAppNavigation } from '../navigation/screen-params';
import { Avatar } from '../photos/avatar';
import { useSafetyActions } from '../safety/use-safety-actions';

/** A review on a store's page, under its author. */
export function StoreReview({ review }: { review: Review }): ReactElement {
  const navigation = useAppNavigation();
  const { showMenu } = useDialogs();
  const getSafetyActions = useSafetyActions();
  const { id: authorId, displayName: authorName, avatarUrl } = review.author;
  const actions = getSafetyActions({ kind: 'review', targetId: review.id, authorId, authorName });

  return (
    <ReviewCard
      review={review}
      heading={
        <Touchable
          aria-label={authorName}
          accessibilityHint="Opens their profile"
          onPress={() => navigation.navigate('Profile', { userId: authorId })}
          style={styles.author}
        >
          <Avatar name={authorName} imageUrl={avatarUrl} size={36} />
          <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {authorName}
          </Text>
        </Touchable>
      }
      action={
        actions.length > 0 && (
          <IconButton
            icon={Ellipsis}
            label={`Options for the review by ${authorName}`}
            color="textSecondary"
            onPress={() => showMenu({ title: `Review by ${authorName}`, actions })}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  author: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  name: { flexShrink: 1 },
});
