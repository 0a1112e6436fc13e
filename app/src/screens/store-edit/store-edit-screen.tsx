import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function StoreEditScreen(): ReactElement {
  return (
    <Screen>
      <Header title="StoreEdit" />
    </Screen>
  );
}
