import { useQueryClient } from '@tanstack/react-query';
import type { Review } from '@toile/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { setCachedResponse } from '../../api/query-cache';
import { useApiMutation } from '../../api/use-api-mutation';
import { usePagedQuery } from '../../api/use-paged-query';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { PagedList } from '../../features/loading/paged-list';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { REVIEW_DEPENDENT_ROUTES } from '../../features/reviews/review-cache';
import { ReviewCard, ReviewListSkeleton } from '../../features/reviews/review-card';
import { StoreRow } from '../../features/stores/store-row';
import { Button, Header, Row, Screen, spacing, useDialogs } from '../../ui';

export function OwnReviewsScreen({ navigation }: ScreenProps<'OwnReviews'>): ReactElement {
  const queryClient = useQueryClient();
  const { askConfirmation } = useDialogs();
  const { showError } = useWriteGuard();
  const reviewsQuery = usePagedQuery('listOwnReviews', { query: {} });
  const deleteReview = useApiMutation('deleteReview', {
    invalidatedRoutes: REVIEW_DEPENDENT_ROUTES,
    onSuccess: (_response, { params }) =>
      setCachedResponse(queryClient, 'getOwnReview', { params }, { review: null, canReview: true }),
    onError: showError,
  });

  async function confirmDeletion({ store }: Review): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: 'Delete your review?',
      description: `It will no longer appear on ${store.name} or count towards its rating.`,
      confirmLabel: 'Delete review',
      isDestructive: true,
    });
    if (isConfirmed) deleteReview.mutate({ params: { id: store.id } });
  }

  function renderReview({ item: review }: { item: Review }): ReactElement {
    const { id: storeId, name: storeName } = review.store;
    return (
      <ReviewCard
        review={review}
        heading={
          <StoreRow
            store={review.store}
            onPress={() => navigation.navigate('Store', { storeId, initialTab: 'reviews' })}
          />
        }
      >
        <Row gap="sm" isWrapping style={styles.buttons}>
          <Button
            label="Edit"
            accessibilityLabel={`Edit your review of ${storeName}`}
            icon={Pencil}
            variant="secondary"
            isSmall
            onPress={() => navigation.navigate('ReviewForm', { storeId })}
          />
          <Button
            label="Delete"
            accessibilityLabel={`Delete your review of ${storeName}`}
            icon={Trash}
            variant="secondary"
            isSmall
            isPending={deleteReview.isPending && deleteReview.variables.params.id === storeId}
            requiresConnection
            onPress={() => confirmDeletion(review)}
          />
        </Row>
      </ReviewCard>
    );
  }

  return (
    <Screen>
      <Header title="My reviews" />
      <PagedList
        query={reviewsQuery}
        renderItem={renderReview}
        skeleton={<ReviewListSkeleton />}
        emptyState={{
          icon: Star,
          title: 'No reviews yet',
          description: 'When a project is complete, you can tell others how it went.',
          action: {
            label: 'See your projects',
            onPress: () => navigation.popTo('Tabs', { screen: 'Projects' }),
          },
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { paddingTop: spacing.xs } });
