import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabBar } from './tab-bar';
import type { TabParams } from '../features/navigation/screen-params';
import { useCurrentUser } from '../features/session/session-context';
import { AccountScreen } from '../screens/account/account-screen';
import { CatalogueScreen } from '../screens/catalogue/catalogue-screen';
import { ClientsScreen } from '../screens/clients/clients-screen';
import { DashboardScreen } from '../screens/dashboard/dashboard-screen';
import { DiscoverScreen } from '../screens/discover/discover-screen';
import { FeedScreen } from '../screens/feed/feed-screen';
import { OwnStoreScreen } from '../screens/own-store/own-store-screen';
import { ProjectsScreen } from '../screens/projects/projects-screen';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  const { mode } = useCurrentUser();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {mode === 'customer' ? (
        <>
          <Tab.Screen name="Feed" component={FeedScreen} />
          <Tab.Screen name="Discover" component={DiscoverScreen} />
          <Tab.Screen name="Projects" component={ProjectsScreen} />
          <Tab.Screen name="Account" component={AccountScreen} />
        </>
      ) : (
        <>
          <Tab.Screen name="Dashboard" component={DashboardScreen} />
          <Tab.Screen name="Catalogue" component={CatalogueScreen} />
          <Tab.Screen name="Clients" component={ClientsScreen} />
          <Tab.Screen name="OwnStore" component={OwnStoreScreen} />
        </>
      )}
    </Tab.Navigator>
  );
}
