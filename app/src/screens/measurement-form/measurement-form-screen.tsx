import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function MeasurementFormScreen(): ReactElement {
  return (
    <Screen>
      <Header title="MeasurementForm" />
    </Screen>
  );
}
