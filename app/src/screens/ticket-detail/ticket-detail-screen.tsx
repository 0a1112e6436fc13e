import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function TicketDetailScreen(): ReactElement {
  return (
    <Screen>
      <Header title="TicketDetail" />
    </Screen>
  );
}
