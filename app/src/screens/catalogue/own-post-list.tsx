import type { Post } from '@toile/contract';
import Eye from 'lucide-react-native/icons/eye';
import Images from 'lucide-react-native/icons/images';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { OwnPostListSkeleton } from './own-post-list-skeleton';
import { OwnPostRow } from './own-post-row';
import { getPostTitle } from './post-title';
import { useApiMutation } from '../../api/use-api-mutation';
import { usePagedQuery } from '../../api/use-paged-query';
import { CATALOGUE_ROUTES } from '../../features/catalogue/catalogue-routes';
import { formatLongDate } from '../../features/formatting/dates';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { PagedList } from '../../features/loading/paged-list';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { playSuccessHaptic, useDialogs } from '../../ui';

export function OwnPostList(): ReactElement {
  const navigation = useAppNavigation();
  const { askConfirmation, showMenu } = useDialogs();
  const { showError } = useWriteGuard();
  const postsQuery = usePagedQuery('listOwnPosts', { query: {} });
  const deletePost = useApiMutation('deletePost', {
    invalidatedRoutes: CATALOGUE_ROUTES,
    onSuccess: playSuccessHaptic,
    onError: showError,
  });

  function editPost({ id }: Post): void {
    navigation.navigate('PostForm', { postId: id });
  }

  async function confirmDeletion({ id, createdAt }: Post): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete your post of ${formatLongDate(createdAt)}?`,
      description: 'It leaves the feed and your store for good. Its products stay on sale.',
      confirmLabel: 'Delete post',
      isDestructive: true,
    });
    if (isConfirmed) deletePost.mutate({ params: { id } });
  }

  function showPostMenu(post: Post): void {
    const viewAction = {
      label: 'View as a customer',
      icon: Eye,
      onPress: () => navigation.navigate('PostDetail', { postId: post.id }),
    };
    showMenu({
      title: getPostTitle(post),
      actions: [
        { label: 'Edit', icon: Pencil, onPress: () => editPost(post) },
        ...(post.productIds.length > 0 ? [viewAction] : []),
        {
          label: 'Delete',
          icon: Trash,
          isDestructive: true,
          requiresConnection: true,
          onPress: () => confirmDeletion(post),
        },
      ],
    });
  }

  return (
    <PagedList
      query={postsQuery}
      renderItem={({ item }) => (
        <OwnPostRow post={item} onEdit={editPost} onShowMenu={showPostMenu} />
      )}
      skeleton={<OwnPostListSkeleton />}
      emptyState={{
        icon: Images,
        title: 'No posts yet',
        description: "Posts put your products in every customer's feed.",
        action: {
          label: 'Add your first post',
          onPress: () => navigation.navigate('PostForm', {}),
        },
      }}
    />
  );
}
