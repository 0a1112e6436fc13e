import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Profile" />
    </Screen>
  );
}
