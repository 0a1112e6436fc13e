import type { ReactElement } from 'react';

import { TabScreen } from '../../features/navigation/tab-screen';

export function CatalogueScreen(): ReactElement {
  return <TabScreen title="Catalogue">{null}</TabScreen>;
}
