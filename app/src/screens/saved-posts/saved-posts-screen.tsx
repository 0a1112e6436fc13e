import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function SavedPostsScreen(): ReactElement {
  return (
    <Screen>
      <Header title="SavedPosts" />
    </Screen>
  );
}
