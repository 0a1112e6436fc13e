import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function InboxScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Inbox" />
    </Screen>
  );
}
