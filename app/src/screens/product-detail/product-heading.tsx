import type { StoreSummary } from '@toile/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import type { ProductPreview } from './use-product-preview';
import { useShare } from '../../features/links/use-share';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { type Rating, describeRating } from '../../features/reviews/rating';
import { RatingLabel } from '../../features/reviews/rating-label';
import { useSafetyActions } from '../../features/safety/use-safety-actions';
import {
  COMPACT_MAX_FONT_SCALE,
  Column,
  IconButton,
  Row,
  SkeletonBlock,
  Text,
  Touchable,
  sizes,
  spacing,
  useDialogs,
} from '../../ui';

/** Above this, the rating may wrap under the store's name instead of truncating it. */
const MAX_INLINE_FONT_SCALE = 1.3;

interface ProductHeadingProps {
  product: ProductPreview;
  rating: Rating | undefined;
  isLoading: boolean;
}

function ProductMenuButton({
  product,
  store,
}: {
  product: ProductPreview;
  store: StoreSummary;
}): ReactElement | null {
  const { showMenu } = useDialogs();
  const getSafetyActions = useSafetyActions();
  const actions = getSafetyActions({
    kind: 'product',
    targetId: product.id,
    authorId: store.ownerId,
    authorName: store.name,
  });
  if (actions.length === 0) return null;
  return (
    <IconButton
      icon={Ellipsis}
      label="More options"
      onPress={() => showMenu({ title: product.name, actions })}
    />
  );
}

/** The store with its rating, share and the menu, above the product's name. */
export function ProductHeading({ product, rating, isLoading }: ProductHeadingProps): ReactElement {
  const navigation = useAppNavigation();
  const share = useShare();
  const { fontScale } = useWindowDimensions();
  const { id, name, storeId, store } = product;
  return (
    <Column style={styles.heading}>
      <Row>
        <Row isFlexible isWrapping={fontScale > MAX_INLINE_FONT_SCALE} style={styles.links}>
          {!store && isLoading ? (
            <SkeletonBlock width={140} />
          ) : (
            <Touchable
              onPress={() => navigation.navigate('Store', { storeId })}
              style={[styles.link, styles.storeLink]}
            >
              <Text variant="captionStrong" numberOfLines={1} style={styles.storeName}>
                {store?.name ?? 'View store'}
              </Text>
            </Touchable>
          )}
          {rating && (
            <Touchable
              aria-label={describeRating(rating)}
              accessibilityHint="Opens the reviews"
              onPress={() => navigation.navigate('Store', { storeId, initialTab: 'reviews' })}
              style={styles.link}
            >
              <View aria-hidden>
                <RatingLabel rating={rating} />
              </View>
            </Touchable>
          )}
        </Row>
        <IconButton
          icon={Share}
          label="Share"
          onPress={() => share({ kind: 'product', id, title: name })}
        />
        {store && <ProductMenuButton product={product} store={store} />}
      </Row>
      <Text
        role="heading"
        variant="title"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingLeft: spacing.gutter, paddingRight: spacing.sm },
  links: { columnGap: spacing.sm },
  link: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  storeLink: { flexShrink: 1 },
  storeName: { textDecorationLine: 'underline' },
  name: { marginTop: -spacing.xs, paddingRight: spacing.md, pointerEvents: 'none' },
});
