import type { ReactElement } from 'react';

import { TabScreen } from '../../features/navigation/tab-screen';

export function OwnStoreScreen(): ReactElement {
  return <TabScreen title="OwnStore">{null}</TabScreen>;
}
