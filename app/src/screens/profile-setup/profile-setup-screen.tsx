import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function ProfileSetupScreen(): ReactElement {
  return (
    <Screen>
      <Header title="ProfileSetup" />
    </Screen>
  );
}
