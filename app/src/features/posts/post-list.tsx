import type { Post } from '@toile/contract';
import { type ReactElement, useCallback, useState } from 'react';

import { PostCard, PostCardSkeleton } from './post-card';
import { useNextPageImages } from './use-next-page-images';
import { PagedList, type PagedListProps } from '../loading/paged-list';

/** The store line above the cover is just under a tenth of a card's height. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 10 };

type PostListProps = Pick<
  PagedListProps<Post>,
  'query' | 'emptyState' | 'hasBanner' | 'listRef' | 'onScroll'
> &
  Partial<Pick<PagedListProps<Post>, 'renderItem'>>;

/**
 * Defers the photos of off-screen cards until the first scroll, so that the first cover does not
 * share a slow connection with them.
 */
export function PostList({ onScroll, ...listProps }: PostListProps): ReactElement {
  const [viewableCardCount, setViewableCardCount] = useState(1);
  const [hasScrolled, setHasScrolled] = useState(false);
  const firstDeferredIndex = hasScrolled ? Infinity : viewableCardCount;
  useNextPageImages(listProps.query.data);

  const renderPost = useCallback(
    ({ item, index }: { item: Post; index: number }): ReactElement => (
      <PostCard post={item} arePhotosDeferred={index >= firstDeferredIndex} />
    ),
    [firstDeferredIndex],
  );

  return (
    <PagedList
      renderItem={renderPost}
      skeleton={<PostCardSkeleton />}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        setViewableCardCount((count) => Math.max(count, viewableItems.length))
      }
      onScroll={(event) => {
        setHasScrolled(true);
        onScroll?.(event);
      }}
      {...listProps}
    />
  );
}
