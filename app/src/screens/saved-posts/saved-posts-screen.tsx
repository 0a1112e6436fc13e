import type { Post } from '@toile/contract';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import type { ScreenProps } from '../../features/navigation/screen-params';
import { PostCard } from '../../features/posts/post-card';
import { PostList } from '../../features/posts/post-list';
import { useSavedItems } from '../../features/saves/use-saved-items';
import { Header, Screen } from '../../ui';

function renderSavedPost({ item }: { item: Post }): ReactElement {
  return <PostCard post={item} hasProductStrip />;
}

export function SavedPostsScreen({ navigation }: ScreenProps<'SavedPosts'>): ReactElement {
  return (
    <Screen>
      <Header title="Saved posts" />
      <PostList
        query={useSavedItems('post')}
        renderItem={renderSavedPost}
        emptyState={{
          icon: Bookmark,
          title: 'No saved posts yet',
          description: 'Bookmark a post to keep it here.',
          action: {
            label: 'Browse the feed',
            onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
          },
        }}
      />
    </Screen>
  );
}
