import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function HelpScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Help" />
    </Screen>
  );
}
