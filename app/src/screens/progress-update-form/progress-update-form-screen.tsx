import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function ProgressUpdateFormScreen(): ReactElement {
  return (
    <Screen>
      <Header title="ProgressUpdateForm" />
    </Screen>
  );
}
