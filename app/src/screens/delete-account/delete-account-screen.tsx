import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function DeleteAccountScreen(): ReactElement {
  return (
    <Screen>
      <Header title="DeleteAccount" />
    </Screen>
  );
}
