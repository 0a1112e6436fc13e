import type { Store } from '@toile/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { StoreBanner } from './store-banner';
import {
  Button,
  COMPACT_MAX_FONT_SCALE,
  Column,
  ExpandableText,
  Icon,
  Row,
  SkeletonBlock,
  Text,
  spacing,
  useMinWidthStyle,
} from '../../ui';
import { CATEGORY_LABELS } from '../categories/category-labels';
import { useAppNavigation } from '../navigation/screen-params';
import { ProductGridSkeleton } from '../products/product-grid';
import { RatingLabel } from '../reviews/rating-label';
import { useCurrentUser } from '../session/session-context';

/** At a font scale of 1. With less room, the button wraps under the name. */
const MIN_NAME_WIDTH = 160;
/** At a font scale of 1. A narrower window has no room for the categories beside the rating. */
const MIN_INLINE_WINDOW_WIDTH = 360;
const MAX_INLINE_CATEGORY_COUNT = 2;

function RatingAndCategories({ store }: { store: Store }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const categories = store.categories.map((category) => CATEGORY_LABELS[category]).join(', ');
  const isInline =
    width / fontScale >= MIN_INLINE_WINDOW_WIDTH &&
    store.categories.length <= MAX_INLINE_CATEGORY_COUNT;
  const Container = isInline ? Row : Column;
  return (
    <Container gap="xs" align="flex-start">
      <RatingLabel rating={store} />
      {categories ? (
        <Text variant="caption" color="textSecondary" style={styles.wrappingText}>
          {isInline ? `· ${categories}` : categories}
        </Text>
      ) : null}
    </Container>
  );
}

function StoreAction({ store }: { store: Store }): ReactElement | null {
  const navigation = useAppNavigation();
  const isOwnStore = useCurrentUser().id === store.ownerId;
  if (store.isBlocked) return null;
  return isOwnStore ? (
    <Button
      label="Edit"
      accessibilityLabel="Edit store"
      icon={Pencil}
      variant="secondary"
      isSmall
      onPress={() => navigation.navigate('StoreEdit')}
    />
  ) : (
    <Button
      label="Chat"
      icon={MessageCircle}
      variant="secondary"
      isSmall
      onPress={() => navigation.navigate('ChatThread', { storeId: store.id })}
    />
  );
}

interface StoreProfileProps {
  store: Store;
  bannerHeight: number;
}

export function StoreProfile({ store, bannerHeight }: StoreProfileProps): ReactElement {
  const headingStyle = useMinWidthStyle(MIN_NAME_WIDTH);
  return (
    <>
      <StoreBanner store={store} height={bannerHeight} />
      <Column hasGutter gap="sm" style={styles.details}>
        <Row gap="md" isWrapping>
          <Column style={headingStyle}>
            <Text role="heading" variant="title" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {store.name}
            </Text>
            <RatingAndCategories store={store} />
          </Column>
          <StoreAction store={store} />
        </Row>
        {store.bio ? (
          <ExpandableText text={store.bio} collapsedLineCount={4} color="textSecondary" />
        ) : null}
        {store.deliveryArea ? (
          <Row accessible aria-label={`Delivery area: ${store.deliveryArea}`} gap="sm">
            <Icon source={Truck} size={17} />
            <Text variant="caption" style={styles.wrappingText}>
              {store.deliveryArea}
            </Text>
          </Row>
        ) : null}
      </Column>
    </>
  );
}

export function StoreSkeleton({ bannerHeight }: { bannerHeight: number }): ReactElement {
  return (
    <>
      <SkeletonBlock height={bannerHeight} radius={0} />
      <Column gap="lg" style={styles.skeletonText}>
        <SkeletonBlock width="55%" height={22} />
        <SkeletonBlock width="35%" />
        <SkeletonBlock width="90%" />
        <SkeletonBlock width="70%" />
      </Column>
      <ProductGridSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  wrappingText: { flexShrink: 1 },
  skeletonText: { padding: spacing.gutter },
});
