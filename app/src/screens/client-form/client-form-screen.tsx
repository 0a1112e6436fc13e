import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function ClientFormScreen(): ReactElement {
  return (
    <Screen>
      <Header title="ClientForm" />
    </Screen>
  );
}
