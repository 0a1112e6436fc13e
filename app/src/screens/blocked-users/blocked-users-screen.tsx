import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function BlockedUsersScreen(): ReactElement {
  return (
    <Screen>
      <Header title="BlockedUsers" />
    </Screen>
  );
}
