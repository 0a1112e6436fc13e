import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function ProblemReportFormScreen(): ReactElement {
  return (
    <Screen>
      <Header title="ProblemReportForm" />
    </Screen>
  );
}
