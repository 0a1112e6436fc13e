import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function ProductFormScreen(): ReactElement {
  return (
    <Screen>
      <Header title="ProductForm" />
    </Screen>
  );
}
