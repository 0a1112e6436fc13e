import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function ChatThreadScreen(): ReactElement {
  return (
    <Screen>
      <Header title="ChatThread" />
    </Screen>
  );
}
