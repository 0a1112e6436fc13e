import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function LegalDocumentScreen(): ReactElement {
  return (
    <Screen>
      <Header title="LegalDocument" />
    </Screen>
  );
}
