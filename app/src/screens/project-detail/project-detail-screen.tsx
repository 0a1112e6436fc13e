import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function ProjectDetailScreen(): ReactElement {
  return (
    <Screen>
      <Header title="ProjectDetail" />
    </Screen>
  );
}
