import type { ReactElement } from 'react';

import { TabScreen } from '../../features/navigation/tab-screen';

export function ProjectsScreen(): ReactElement {
  return <TabScreen title="Projects">{null}</TabScreen>;
}
