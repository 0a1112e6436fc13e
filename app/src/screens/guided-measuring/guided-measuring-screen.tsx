import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function GuidedMeasuringScreen(): ReactElement {
  return (
    <Screen>
      <Header title="GuidedMeasuring" />
    </Screen>
  );
}
