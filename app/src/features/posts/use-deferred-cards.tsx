import type { Post } from '@toile/contract';
import { type ReactElement, useCallback, useState } from 'react';

import { PostCard } from './post-card';
import type { PagedListProps } from '../loading/paged-list';

/** The store line above the cover is just under a tenth of a card's height. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 10 };

type DeferredCardProps = Pick<
  PagedListProps<Post>,
  'renderItem' | 'viewabilityConfig' | 'onViewableItemsChanged' | 'onScroll'
>;

/**
 * The list props that defer the photos of off-screen cards until the first scroll, so that the
 * first cover does not share a slow connection with them.
 */
export function useDeferredCards(): DeferredCardProps {
  const [viewableCardCount, setViewableCardCount] = useState(1);
  const [hasScrolled, setHasScrolled] = useState(false);
  const firstDeferredIndex = hasScrolled ? Infinity : viewableCardCount;

  const renderItem = useCallback(
    ({ item, index }: { item: Post; index: number }): ReactElement => (
      <PostCard post={item} arePhotosDeferred={index >= firstDeferredIndex} />
    ),
    [firstDeferredIndex],
  );
  return {
    renderItem,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged: ({ viewableItems }) =>
      setViewableCardCount((count) => Math.max(count, viewableItems.length)),
    onScroll: () => setHasScrolled(true),
  };
}
