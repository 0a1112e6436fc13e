import type { Post } from '@toile/contract';
import type { ReactElement } from 'react';

import { PostCard, PostCardSkeleton } from './post-card';
import { useNextPageImages } from './use-next-page-images';
import { PagedList, type PagedListProps } from '../loading/paged-list';

type PostListProps = Pick<PagedListProps<Post>, 'query' | 'emptyState' | 'header' | 'hasBanner'> &
  Partial<Pick<PagedListProps<Post>, 'renderItem'>>;

function renderPostCard({ item }: { item: Post }): ReactElement {
  return <PostCard post={item} />;
}

export function PostList({ renderItem = renderPostCard, ...props }: PostListProps): ReactElement {
  useNextPageImages(props.query.data);
  return <PagedList {...props} renderItem={renderItem} skeleton={<PostCardSkeleton />} />;
}
