import { useQueryClient } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { PostBody } from './post-body';
import { hasErrorCode } from '../../api/request-error';
import { useApiQuery } from '../../api/use-api-query';
import { useShare } from '../../features/links/use-share';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { CoverFallback } from '../../features/photos/cover-fallback';
import { GalleryPage, GalleryPageSkeleton } from '../../features/photos/gallery-page';
import { listCachedCatalogue } from '../../features/posts/cached-catalogue';
import { useDeletedItemRemoval } from '../../features/posts/use-deleted-item-removal';
import { SaveButton } from '../../features/saves/save-button';
import { IconButton, Screen } from '../../ui';

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const { postId } = route.params;
  const queryClient = useQueryClient();
  const share = useShare();
  const postQuery = useApiQuery(
    'getPost',
    { params: { id: postId } },
    {
      initialData: () => listCachedCatalogue(queryClient).posts.find(({ id }) => id === postId),
      initialDataUpdatedAt: 0,
    },
  );
  const post = postQuery.data;
  const isDeleted = hasErrorCode(postQuery.error, 'not_found');
  useDeletedItemRemoval(postId, isDeleted);

  if (!post || isDeleted) {
    return <CoverFallback query={postQuery} skeleton={<GalleryPageSkeleton />} itemName="post" />;
  }
  return (
    <Screen>
      <GalleryPage
        title={post.store.name}
        query={postQuery}
        images={post.images}
        headerActions={
          // A post without products is hidden: no link opens it, and it cannot be saved.
          post.products.length > 0 && (
            <>
              <IconButton
                icon={Share}
                label="Share"
                variant="floating"
                onPress={() => share({ kind: 'post', id: postId, title: post.store.name })}
              />
              <SaveButton item={post} variant="floating" />
            </>
          )
        }
      >
        <PostBody post={post} />
      </GalleryPage>
    </Screen>
  );
}
