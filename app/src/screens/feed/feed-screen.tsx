import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';

import { usePagedQuery } from '../../api/use-paged-query';
import { PagedList } from '../../features/loading/paged-list';
import { TabScreen } from '../../features/navigation/tab-screen';
import { PostCard } from '../../features/posts/post-card';
import { SkeletonRows } from '../../ui';

export function FeedScreen(): ReactElement {
  const feedQuery = usePagedQuery('listFeed', { query: {} });
  return (
    <TabScreen title="Toile" isWordmark>
      <PagedList
        query={feedQuery}
        renderItem={({ item }) => <PostCard post={item} />}
        skeleton={<SkeletonRows leading="avatar" />}
        emptyState={{
          icon: Shirt,
          title: 'No posts yet',
          description: 'New work from designers will appear here.',
        }}
      />
    </TabScreen>
  );
}
