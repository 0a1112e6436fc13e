import type { ReactElement } from 'react';

import { PostForm } from './post-form';
import { useApiQuery } from '../../api/use-api-query';
import { FormQueryView } from '../../features/forms/form-query-view';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { Header, Screen } from '../../ui';

function ExistingPostForm({ postId }: { postId: string }): ReactElement {
  const postQuery = useApiQuery('getPost', { params: { id: postId } });
  return (
    <FormQueryView query={postQuery} itemName="post">
      {(post) => <PostForm postId={postId} draft={post} />}
    </FormQueryView>
  );
}

function ProductPostForm({ productId }: { productId: string }): ReactElement {
  const productQuery = useApiQuery('getProduct', { params: { id: productId } });
  return (
    <FormQueryView query={productQuery} itemName="product">
      {(product) => (
        <PostForm
          draft={{
            category: product.category,
            images: product.images,
            products: [product],
          }}
        />
      )}
    </FormQueryView>
  );
}

export function PostFormScreen({ route }: ScreenProps<'PostForm'>): ReactElement {
  const { postId, productId } = route.params;
  const newPostForm = productId ? <ProductPostForm productId={productId} /> : <PostForm />;
  return (
    <Screen>
      <Header title={postId ? 'Edit post' : 'New post'} />
      {postId ? <ExistingPostForm postId={postId} /> : newPostForm}
    </Screen>
  );
}
