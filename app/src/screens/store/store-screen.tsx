import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function StoreScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Store" />
    </Screen>
  );
}
