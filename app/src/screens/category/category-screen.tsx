import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function CategoryScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Category" />
    </Screen>
  );
}
