import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';

import { TabScreen } from '../../features/navigation/tab-screen';
import { useRefetchOnFocus } from '../../features/navigation/use-refetch-on-focus';
import { FeedList } from '../../features/posts/feed-list';
import { useFeed } from '../../features/posts/use-feed';

export function FeedScreen(): ReactElement {
  const feed = useFeed();
  // A feed with posts stays as the user left it.
  useRefetchOnFocus(async (options) => {
    if (feed.query.data?.length === 0) await feed.query.refetch(options);
  });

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
