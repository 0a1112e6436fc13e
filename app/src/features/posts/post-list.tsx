import type { Post } from '@toile/contract';
import type { ReactElement } from 'react';

import { PostCardSkeleton } from './post-card';
import { useDeferredCards } from './use-deferred-cards';
import { useNextPageImages } from './use-next-page-images';
import { PagedList, type PagedListProps } from '../loading/paged-list';

type PostListProps = Pick<PagedListProps<Post>, 'query' | 'emptyState' | 'header' | 'hasBanner'> &
  Partial<Pick<PagedListProps<Post>, 'renderItem'>>;

export function PostList(props: PostListProps): ReactElement {
  useNextPageImages(props.query.data);
  const cardProps = useDeferredCards();
  return <PagedList {...cardProps} {...props} skeleton={<PostCardSkeleton />} />;
}
