import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function ContentReportScreen(): ReactElement {
  return (
    <Screen>
      <Header title="ContentReport" />
    </Screen>
  );
}
