import type { Post, Product } from '@toile/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getPostTitle } from './post-title';
import { useApiMutation } from '../../api/use-api-mutation';
import { usePagedQuery } from '../../api/use-paged-query';
import { CATALOGUE_ROUTES } from '../../features/catalogue/catalogue-routes';
import { formatCount } from '../../features/formatting/numbers';
import { SubmitButton } from '../../features/forms/submit-button';
import { Photo } from '../../features/photos/photo';
import { Button, Column, Notice, Row, Sheet, Text, playSuccessHaptic } from '../../ui';

function DependentPosts({ posts, hasMore }: { posts: Post[]; hasMore: boolean }): ReactElement {
  if (posts.length === 0) return <Text color="textSecondary">No posts will be hidden.</Text>;
  return (
    <Column gap="md">
      <Notice
        tone="warning"
        icon={EyeOff}
        title={`${hasMore ? 'More than ' : ''}${formatCount(posts.length, 'post')} will be hidden`}
        description="A post with no products stays hidden until you pick another for it."
      />
      {posts.map((post) => (
        <Row key={post.id} gap="md">
          <Photo image={post.images[0]} width={44} />
          <Text numberOfLines={2} style={styles.caption}>
            {getPostTitle(post)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

interface DeleteProductSheetProps {
  product: Product;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteProductSheet({
  product,
  isOpen,
  onClose,
}: DeleteProductSheetProps): ReactElement {
  const params = { id: product.id };
  const postsQuery = usePagedQuery(
    'listDependentPosts',
    { params, query: {} },
    { enabled: isOpen },
  );
  const deleteProduct = useApiMutation('deleteProduct', {
    invalidatedRoutes: CATALOGUE_ROUTES,
    onSuccess() {
      playSuccessHaptic();
      onClose();
    },
  });

  function closeSheet(): void {
    if (deleteProduct.isPending) return;
    deleteProduct.reset();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={`Delete ${product.name}?`}
      hasFooterDivider={Boolean(postsQuery.data?.length)}
      footer={
        <>
          {postsQuery.isError ? (
            <SubmitButton
              label="Try again"
              error={postsQuery.error}
              isPending={postsQuery.isFetching}
              onPress={postsQuery.refetch}
            />
          ) : (
            <SubmitButton
              label="Delete product"
              variant="destructive"
              disabledReason={postsQuery.isFetching ? 'Checking your posts…' : undefined}
              error={deleteProduct.error}
              isPending={deleteProduct.isPending}
              onPress={() => deleteProduct.mutate({ params })}
            />
          )}
          <Button label="Cancel" variant="secondary" onPress={closeSheet} />
        </>
      }
    >
      <Text color="textSecondary">
        {"It leaves your store and your posts for good. Existing projects don't change."}
      </Text>
      {postsQuery.data && (
        <DependentPosts posts={postsQuery.data} hasMore={postsQuery.hasNextPage} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
