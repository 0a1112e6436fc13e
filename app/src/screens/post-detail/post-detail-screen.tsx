import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function PostDetailScreen(): ReactElement {
  return (
    <Screen>
      <Header title="PostDetail" />
    </Screen>
  );
}
