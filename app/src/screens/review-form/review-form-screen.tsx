import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function ReviewFormScreen(): ReactElement {
  return (
    <Screen>
      <Header title="ReviewForm" />
    </Screen>
  );
}
