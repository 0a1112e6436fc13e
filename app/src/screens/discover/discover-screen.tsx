import type { ReactElement } from 'react';

import { TabScreen } from '../../features/navigation/tab-screen';

export function DiscoverScreen(): ReactElement {
  return <TabScreen title="Discover">{null}</TabScreen>;
}
