import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function SavedProductsScreen(): ReactElement {
  return (
    <Screen>
      <Header title="SavedProducts" />
    </Screen>
  );
}
