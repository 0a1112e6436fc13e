import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function StoreSetupScreen(): ReactElement {
  return (
    <Screen>
      <Header title="StoreSetup" />
    </Screen>
  );
}
