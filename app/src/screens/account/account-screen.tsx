import type { ReactElement } from 'react';

import { TabScreen } from '../../features/navigation/tab-screen';

export function AccountScreen(): ReactElement {
  return <TabScreen title="Account">{null}</TabScreen>;
}
