import { useQuery } from '@tanstack/react-query';
import type { Category, Post } from '@toile/contract';
import { useMemo, useState } from 'react';

import { useApiClient } from '../../api/api-context';
import { type PagedQuery, usePagedQuery } from '../../api/use-paged-query';

/** Up to this offset the first post fills the screen, and new posts may replace it. */
const TOP_OFFSET_THRESHOLD = 100;

export interface Feed {
  /** Its `data` omits the new posts until `refresh` has finished. */
  query: PagedQuery<Post>;
  hasNewPosts: boolean;
  setScrollOffset: (offset: number) => void;
}

/** Requests only the first page, on returning to the foreground and on reconnecting. */
function useHasPostsAfter(createdAt: string | undefined, category: Category | undefined): boolean {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['hasPostsAfter', { createdAt, category }],
    async queryFn() {
      const { items } = await apiClient.request('listFeed', { query: { category } });
      return items.some((post) => createdAt !== undefined && post.createdAt > createdAt);
    },
    enabled: createdAt !== undefined,
    initialData: false,
    staleTime: Infinity,
    gcTime: 0,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  }).data;
}

/** Returns all of `posts` if every one is newer than `createdAt`, so that the list is not empty. */
function omitNewerPosts(posts: Post[], createdAt: string): Post[] {
  const startIndex = posts.findIndex((post) => post.createdAt <= createdAt);
  return startIndex > 0 ? posts.slice(startIndex) : posts;
}

/**
 * The newest posts, optionally of one `category`. Scrolling pins the first post, because a post
 * inserted above it would move the content on screen.
 */
export function useFeed(category?: Category): Feed {
  const [pinnedCreatedAt, setPinnedCreatedAt] = useState<string>();
  const isPinned = pinnedCreatedAt !== undefined;
  // A refetch keeps the page count, so new posts would push the visible ones off the last page.
  const query = usePagedQuery(
    'listFeed',
    { query: { category } },
    { refetchOnWindowFocus: !isPinned, refetchOnReconnect: !isPinned },
  );
  const loadedPosts = query.data;
  // A refetch can still follow a write, or be in flight when the scroll starts.
  const posts = useMemo(
    () => (loadedPosts && isPinned ? omitNewerPosts(loadedPosts, pinnedCreatedAt) : loadedPosts),
    [loadedPosts, isPinned, pinnedCreatedAt],
  );
  const hasNewPosts = useHasPostsAfter(pinnedCreatedAt, category) || posts !== loadedPosts;

  function setScrollOffset(offset: number): void {
    const shouldPin = offset > TOP_OFFSET_THRESHOLD || hasNewPosts;
    setPinnedCreatedAt(shouldPin ? posts?.[0]?.createdAt : undefined);
  }

  async function refreshPosts(): Promise<void> {
    await query.refresh();
    setPinnedCreatedAt(undefined);
  }

  return {
    query: { ...query, data: posts, refresh: refreshPosts } as PagedQuery<Post>,
    hasNewPosts,
    setScrollOffset,
  };
}
