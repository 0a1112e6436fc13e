import type { ReactElement } from 'react';

import { TabScreen } from '../../features/navigation/tab-screen';

export function DashboardScreen(): ReactElement {
  return <TabScreen title="Dashboard">{null}</TabScreen>;
}
