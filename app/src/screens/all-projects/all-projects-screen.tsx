import type { ReactElement } from 'react';

import { Header, Screen } from '../../ui';

export function AllProjectsScreen(): ReactElement {
  return (
    <Screen>
      <Header title="AllProjects" />
    </Screen>
  );
}
