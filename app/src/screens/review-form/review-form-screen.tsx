import { useQueryClient } from '@tanstack/react-query';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { ReviewForm } from './review-form';
import { listCachedItems } from '../../api/query-cache';
import { useApiQuery } from '../../api/use-api-query';
import { QueryView } from '../../features/loading/query-view';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { Column, EmptyState, Header, Row, Screen, SkeletonBlock, radii } from '../../ui';

function ReviewFormSkeleton(): ReactElement {
  return (
    <Column hasGutter gap="xxl">
      <Row gap="lg">
        <SkeletonBlock width={56} height={56} radius={radii.pill} />
        <SkeletonBlock width="50%" height={20} />
      </Row>
      <SkeletonBlock width={250} height={40} />
      <SkeletonBlock height={96} radius={radii.input} />
    </Column>
  );
}

export function ReviewFormScreen({ navigation, route }: ScreenProps<'ReviewForm'>): ReactElement {
  const { storeId } = route.params;
  const queryClient = useQueryClient();
  const ownReviewQuery = useApiQuery(
    'getOwnReview',
    { params: { id: storeId } },
    {
      initialData() {
        const ownReviews = listCachedItems(queryClient, ['listOwnReviews']);
        const review = ownReviews.find((candidate) => candidate.storeId === storeId);
        return review && { review, canReview: true };
      },
      initialDataUpdatedAt: 0,
    },
  );

  return (
    <Screen>
      <Header title={ownReviewQuery.data?.review ? 'Edit review' : 'Write review'} />
      <QueryView
        query={ownReviewQuery}
        skeleton={<ReviewFormSkeleton />}
        itemName="store"
        hasBanner={false}
      >
        {({ review, canReview }) =>
          canReview ? (
            // The key refills the form if the cached review was changed on another phone.
            <ReviewForm key={review?.updatedAt} storeId={storeId} review={review} />
          ) : (
            <EmptyState
              icon={Star}
              title="Reviews follow an order"
              description="You can write a review once a project with this store is complete."
              action={{ label: 'Go back', onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
