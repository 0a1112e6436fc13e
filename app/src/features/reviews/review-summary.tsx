import type { Store } from '@toile/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatAverageRating } from './rating';
import { RATINGS, StarRow } from './star-row';
import { useApiQuery } from '../../api/use-api-query';
import { Button, Card, Column, Row, Text, createStyles, radii, spacing } from '../../ui';
import { formatCount } from '../formatting/numbers';
import { useAppNavigation } from '../navigation/screen-params';
import { useCurrentUser } from '../session/session-context';

function RatingDistribution({ store }: { store: Store }): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <Row gap="xl">
        <Column align="center" gap="xs">
          <Text variant="display">{formatAverageRating(store)}</Text>
          <StarRow rating={Math.round(store.ratingSum / store.ratingCount)} />
          <Text variant="caption" color="textSecondary">
            {formatCount(store.ratingCount, 'review')}
          </Text>
        </Column>
        <Column isFlexible>
          {[...RATINGS].reverse().map((rating) => {
            const reviewCount = store.ratingDistribution[rating - 1] ?? 0;
            return (
              <Row
                key={rating}
                accessible
                aria-label={`${formatCount(rating, 'star')}, ${formatCount(reviewCount, 'review')}`}
                gap="sm"
              >
                <Text variant="caption" color="textSecondary" isTabular>
                  {rating}
                </Text>
                <View style={styles.track}>
                  <View style={[styles.bar, { flex: reviewCount / store.ratingCount }]} />
                </View>
              </Row>
            );
          })}
        </Column>
      </Row>
    </Card>
  );
}

/** Offers the button if the request fails too, since the form explains a refusal. */
function ReviewPrompt({ storeId }: { storeId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const { data, isLoading } = useApiQuery('getOwnReview', { params: { id: storeId } });
  if (isLoading) return null;
  if (data && !data.canReview) {
    return (
      <Text variant="caption" color="textSecondary" isCentered>
        Complete a project here to write a review.
      </Text>
    );
  }
  return (
    <Button
      label={data?.review ? 'Edit review' : 'Write review'}
      icon={Pencil}
      variant="secondary"
      onPress={() => navigation.navigate('ReviewForm', { storeId })}
    />
  );
}

/** What precedes a store's reviews: the distribution of stars, and the way to add one. */
export function ReviewSummary({ store }: { store: Store }): ReactElement {
  const styles = useStyles();
  const isOwnStore = useCurrentUser().id === store.ownerId;
  return (
    <Column hasGutter gap="md" style={styles.summary}>
      {store.ratingCount > 0 && <RatingDistribution store={store} />}
      {!isOwnStore && <ReviewPrompt storeId={store.id} />}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  summary: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.mark,
  },
  bar: { borderRadius: radii.pill, backgroundColor: colors.text },
}));
