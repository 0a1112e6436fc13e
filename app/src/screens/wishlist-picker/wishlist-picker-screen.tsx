import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function WishlistPickerScreen(): ReactElement {
  return (
    <Screen>
      <Header title="WishlistPicker" />
    </Screen>
  );
}
