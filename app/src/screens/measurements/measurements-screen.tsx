import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function MeasurementsScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Measurements" />
    </Screen>
  );
}
