import type { Post } from '@toile/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_LABELS } from '../../features/categories/category-labels';
import { formatShortDate } from '../../features/formatting/dates';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { ProductStrip } from '../../features/posts/product-strip';
import { useSafetyActions } from '../../features/safety/use-safety-actions';
import { useCurrentUser } from '../../features/session/session-context';
import { StoreRow } from '../../features/stores/store-row';
import {
  Button,
  Column,
  ExpandableText,
  IconButton,
  Notice,
  Row,
  Text,
  spacing,
  useDialogs,
  useMinWidthStyle,
} from '../../ui';

/** At a font scale of 1. With less room, the buttons wrap under the store. */
const MIN_STORE_ROW_WIDTH = 145;

function PostActions({ post }: { post: Post }): ReactElement {
  const navigation = useAppNavigation();
  const { showMenu } = useDialogs();
  const getSafetyActions = useSafetyActions();
  const isOwnPost = useCurrentUser().storeId === post.storeId;
  const { id: storeId, ownerId: authorId, name: authorName } = post.store;

  if (isOwnPost) {
    return (
      <Button
        label="Edit"
        icon={Pencil}
        variant="secondary"
        isSmall
        onPress={() => navigation.navigate('PostForm', { postId: post.id })}
      />
    );
  }
  return (
    <Row style={styles.actions}>
      <Button
        label="Chat"
        icon={MessageCircle}
        variant="secondary"
        isSmall
        onPress={() => navigation.navigate('ChatThread', { storeId, originPostId: post.id })}
      />
      <IconButton
        icon={Ellipsis}
        label="More options"
        onPress={() =>
          showMenu({
            title: `Post by ${authorName}`,
            actions: getSafetyActions({ kind: 'post', targetId: post.id, authorId, authorName }),
          })
        }
      />
    </Row>
  );
}

export function PostBody({ post }: { post: Post }): ReactElement {
  const storeStyle = useMinWidthStyle(MIN_STORE_ROW_WIDTH);
  const isHidden = post.products.length === 0;
  return (
    <Column gap="gutter" style={styles.body}>
      <Column hasGutter gap="sm">
        <Row gap="sm" isWrapping>
          <Column style={storeStyle}>
            <StoreRow
              store={post.store}
              detail={`${CATEGORY_LABELS[post.category]} · ${formatShortDate(post.createdAt)}`}
            />
          </Column>
          <PostActions post={post} />
        </Row>
        {post.caption ? <ExpandableText text={post.caption} collapsedLineCount={6} /> : null}
      </Column>
      {isHidden ? (
        <Column hasGutter>
          <Notice
            tone="warning"
            icon={EyeOff}
            title="Hidden from customers"
            description="Its products were deleted. Edit the post and pick a product to show it again."
          />
        </Column>
      ) : (
        <View>
          <Text role="heading" variant="overline" color="textSecondary" style={styles.stripTitle}>
            In this post
          </Text>
          <ProductStrip products={post.products} />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: spacing.md },
  actions: { marginRight: -spacing.md },
  stripTitle: { paddingHorizontal: spacing.gutter },
});
