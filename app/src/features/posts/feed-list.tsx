import type { FlashListRef } from '@shopify/flash-list';
import type { Post } from '@toile/contract';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { PostList } from './post-list';
import type { Feed } from './use-feed';
import { Button, Column, type EmptyStateProps, spacing, useAnnouncement } from '../../ui';
import { RefreshBanner } from '../loading/refresh-banner';

const NEW_POSTS_LABEL = 'New posts';

interface FeedListProps {
  feed: Feed;
  emptyState: EmptyStateProps;
}

/** A feed's posts, under a button that shows the new ones. */
export function FeedList({ feed, emptyState }: FeedListProps): ReactElement {
  const { query, hasNewPosts, setScrollOffset } = feed;
  const listRef = useRef<FlashListRef<Post>>(null);
  useAnnouncement(hasNewPosts ? NEW_POSTS_LABEL : undefined);

  function showNewPosts(): void {
    listRef.current?.scrollToTop({ animated: false });
    void query.refresh();
  }

  return (
    <>
      {query.data && <RefreshBanner query={query} />}
      <Column isFlexible>
        <PostList
          listRef={listRef}
          query={query}
          emptyState={emptyState}
          hasBanner={false}
          onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
        />
        <View aria-live="polite" style={styles.overlay}>
          {hasNewPosts && (
            <Button
              label={NEW_POSTS_LABEL}
              icon={ArrowUp}
              isSmall
              isPending={query.isRefetching}
              onPress={showNewPosts}
            />
          )}
        </View>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  // Padding rather than an offset, because a hit slop ends at the parent's bounds.
  overlay: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
});
