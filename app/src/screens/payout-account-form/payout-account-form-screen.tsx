import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function PayoutAccountFormScreen(): ReactElement {
  return (
    <Screen>
      <Header title="PayoutAccountForm" />
    </Screen>
  );
}
