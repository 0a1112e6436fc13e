import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function MeasurementCorrectionScreen(): ReactElement {
  return (
    <Screen>
      <Header title="MeasurementCorrection" />
    </Screen>
  );
}
