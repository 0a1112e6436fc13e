import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function PostFormScreen(): ReactElement {
  return (
    <Screen>
      <Header title="PostForm" />
    </Screen>
  );
}
