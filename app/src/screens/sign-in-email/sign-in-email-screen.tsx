import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function SignInEmailScreen(): ReactElement {
  return (
    <Screen>
      <Header title="SignInEmail" />
    </Screen>
  );
}
