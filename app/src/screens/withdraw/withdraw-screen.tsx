import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function WithdrawScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Withdraw" />
    </Screen>
  );
}
