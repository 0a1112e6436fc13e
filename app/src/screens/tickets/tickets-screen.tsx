import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function TicketsScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Tickets" />
    </Screen>
  );
}
