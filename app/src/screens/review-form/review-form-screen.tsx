import { useQueryClient } from '@tanstack/react-query';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { ReviewForm } from './review-form';
import { listCachedItems } from '../../api/query-cache';
import { useApiQuery } from '../../api/use-api-query';
import { FormQueryView } from '../../features/forms/form-query-view';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { EmptyState, Header, Screen } from '../../ui';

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
      <FormQueryView query={ownReviewQuery} itemName="store">
        {({ review, canReview }) =>
          canReview ? (
            <ReviewForm storeId={storeId} review={review} />
          ) : (
            <EmptyState
              icon={Star}
              title="Complete a project first"
              description="You can review a store once it has finished a piece for you."
              action={{ label: 'Go back', onPress: () => navigation.goBack() }}
            />
          )
        }
      </FormQueryView>
    </Screen>
  );
}
