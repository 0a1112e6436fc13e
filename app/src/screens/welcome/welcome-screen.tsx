import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function WelcomeScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Welcome" />
    </Screen>
  );
}
