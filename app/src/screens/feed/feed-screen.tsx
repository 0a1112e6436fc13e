import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';

import { TabScreen } from '../../features/navigation/tab-screen';
import { FeedList } from '../../features/posts/feed-list';
import { useFeed } from '../../features/posts/use-feed';

export function FeedScreen(): ReactElement {
  const feed = useFeed();
  return (
    <TabScreen title="Toile" isWordmark>
      <FeedList
        feed={feed}
        emptyState={{
          icon: Shirt,
          title: 'No posts yet',
          description: "Designers' new work appears here.",
          action: {
            label: 'Refresh',
            isPending: feed.query.isRefetching,
            onPress: feed.query.refresh,
          },
        }}
      />
    </TabScreen>
  );
}
