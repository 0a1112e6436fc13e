import type { Post } from '@toile/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProductStrip } from './product-strip';
import { ProductTag } from './product-tag';
import {
  Column,
  GARMENT_ASPECT_RATIO,
  IconButton,
  Row,
  SkeletonBlock,
  Text,
  Touchable,
  radii,
  sizes,
  spacing,
} from '../../ui';
import { CATEGORY_LABELS } from '../categories/category-labels';
import { formatAge } from '../formatting/dates';
import { useAppNavigation } from '../navigation/screen-params';
import { PhotoCarousel } from '../photos/photo-carousel';
import { SaveButton } from '../saves/save-button';
import { useCurrentUser } from '../session/session-context';
import { StoreRow } from '../stores/store-row';

interface PostCardProps {
  post: Post;
  /** On the store's own page, the store line opens the post. */
  isOnStorePage?: boolean;
  /** Lists every product under the caption, instead of tagging the first on the photo. */
  hasProductStrip?: boolean;
  /** Draws only the thumbhashes of the cover and the tag, without requesting their files. */
  arePhotosDeferred?: boolean;
}

export const PostCard = memo(function PostCard({
  post,
  isOnStorePage,
  hasProductStrip,
  arePhotosDeferred,
}: PostCardProps): ReactElement {
  const navigation = useAppNavigation();
  const isOwnPost = useCurrentUser().storeId === post.storeId;

  function openPost(): void {
    navigation.navigate('PostDetail', { postId: post.id });
  }

  return (
    <View style={styles.card}>
      <Column hasGutter style={styles.storeLine}>
        <StoreRow
          store={post.store}
          detail={`${CATEGORY_LABELS[post.category]} · ${formatAge(post.createdAt)}`}
          onPress={isOnStorePage ? openPost : undefined}
        />
      </Column>
      <View>
        {/* The key resets the page when the list recycles this card for another post. */}
        <PhotoCarousel
          key={post.id}
          images={post.images}
          indicator="counter"
          initialPhotoCount={arePhotosDeferred ? 0 : 1}
          accessibilityHint="Opens the post"
          onPressPhoto={openPost}
        />
        {!hasProductStrip && (
          <ProductTag products={post.products} isPhotoDeferred={arePhotosDeferred} />
        )}
      </View>
      <Row align="flex-start" justify="flex-end" style={styles.footer}>
        {post.caption ? (
          <Touchable accessibilityHint="Opens the post" onPress={openPost} style={styles.caption}>
            <Text numberOfLines={2}>{post.caption}</Text>
          </Touchable>
        ) : null}
        {!isOwnPost && (
          <IconButton
            icon={MessageCircle}
            label={`Chat with ${post.store.name}`}
            onPress={() =>
              navigation.navigate('ChatThread', { storeId: post.storeId, originPostId: post.id })
            }
          />
        )}
        <SaveButton item={post} />
      </Row>
      {hasProductStrip && <ProductStrip key={post.id} products={post.products} />}
    </View>
  );
});

export function PostCardSkeleton(): ReactElement {
  return (
    <View>
      <Row hasGutter gap="md" style={styles.storeLine}>
        <SkeletonBlock width={36} height={36} radius={radii.pill} />
        <Column isFlexible gap="sm" justify="center" style={styles.skeletonStoreName}>
          <SkeletonBlock width="40%" />
          <SkeletonBlock width="26%" height={10} />
        </Column>
      </Row>
      <SkeletonBlock aspectRatio={GARMENT_ASPECT_RATIO} radius={0} />
      <Column gap="sm" style={styles.skeletonCaption}>
        <SkeletonBlock width="75%" />
        <SkeletonBlock width="48%" />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  storeLine: { paddingVertical: 6 },
  footer: { paddingTop: 10, paddingLeft: spacing.gutter, paddingRight: 10 },
  caption: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  skeletonStoreName: { height: sizes.touchTarget },
  skeletonCaption: { padding: spacing.gutter },
});
