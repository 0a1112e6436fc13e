import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function ClientDetailScreen(): ReactElement {
  return (
    <Screen>
      <Header title="ClientDetail" />
    </Screen>
  );
}
