import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';

import { usePagedQuery } from '../../api/use-paged-query';
import { TabScreen } from '../../features/navigation/tab-screen';
import { PostList } from '../../features/posts/post-list';

export function FeedScreen(): ReactElement {
  const feedQuery = usePagedQuery('listFeed', { query: {} });
  return (
    <TabScreen title="Toile" isWordmark>
      <PostList
        query={feedQuery}
        emptyState={{
          icon: Shirt,
          title: 'No posts yet',
          description: "Designers' new work appears here.",
          action: {
            label: 'Refresh',
            isPending: feedQuery.isRefetching,
            onPress: feedQuery.refresh,
          },
        }}
      />
    </TabScreen>
  );
}
