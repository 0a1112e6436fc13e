import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function ProductDetailScreen(): ReactElement {
  return (
    <Screen>
      <Header title="ProductDetail" />
    </Screen>
  );
}
