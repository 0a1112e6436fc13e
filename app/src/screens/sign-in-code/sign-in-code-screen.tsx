import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function SignInCodeScreen(): ReactElement {
  return (
    <Screen>
      <Header title="SignInCode" />
    </Screen>
  );
}
