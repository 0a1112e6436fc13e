import type { ReactElement } from 'react';

import { TabScreen } from '../../features/navigation/tab-screen';

export function ClientsScreen(): ReactElement {
  return <TabScreen title="Clients">{null}</TabScreen>;
}
