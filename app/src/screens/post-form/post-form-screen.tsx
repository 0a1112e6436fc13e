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
      {(post) => <PostForm post={post} />}
    </FormQueryView>
  );
}

export function PostFormScreen({ route }: ScreenProps<'PostForm'>): ReactElement {
  const { postId } = route.params;
  return (
    <Screen>
      <Header title={postId ? 'Edit post' : 'New post'} />
      {postId ? <ExistingPostForm postId={postId} /> : <PostForm />}
    </Screen>
  );
}
