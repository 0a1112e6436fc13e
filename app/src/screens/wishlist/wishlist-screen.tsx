import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function WishlistScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Wishlist" />
    </Screen>
  );
}
