import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Settings" />
    </Screen>
  );
}
