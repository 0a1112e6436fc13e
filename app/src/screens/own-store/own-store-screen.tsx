import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useShare } from '../../features/links/use-share';
import { QueryView } from '../../features/loading/query-view';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { TabScreen } from '../../features/navigation/tab-screen';
import { useRefetchOnFocus } from '../../features/navigation/use-refetch-on-focus';
import { ModeSwitchCard } from '../../features/session/mode-switch-card';
import { useOwnStoreId } from '../../features/session/session-context';
import { StoreContent } from '../../features/stores/store-content';
import { StoreSkeleton } from '../../features/stores/store-profile';
import { useStorePage } from '../../features/stores/use-store-page';
import { Column, IconButton, spacing } from '../../ui';

const BANNER_HEIGHT = 120;

export function OwnStoreScreen(): ReactElement {
  const navigation = useAppNavigation();
  const share = useShare();
  const page = useStorePage(useOwnStoreId());
  useRefetchOnFocus(page.storeQuery.refetch);
  useRefetchOnFocus(page.listQuery.refetch);
  const { data: loadedStore, isLoading } = page.storeQuery;
  const modeSwitch = (
    <Column hasGutter style={styles.modeSwitch}>
      <ModeSwitchCard />
    </Column>
  );

  return (
    <TabScreen
      title="Store"
      actions={
        <>
          {loadedStore && (
            <IconButton
              icon={Share}
              label="Share store"
              onPress={() => share({ kind: 'store', id: loadedStore.id, title: loadedStore.name })}
            />
          )}
          <IconButton icon={LifeBuoy} label="Help" onPress={() => navigation.navigate('Help')} />
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {/* The only way back to customer mode must not depend on the request. */}
      {!loadedStore && !isLoading && modeSwitch}
      <QueryView
        query={page.storeQuery}
        skeleton={<StoreSkeleton bannerHeight={BANNER_HEIGHT} />}
        itemName="store"
      >
        {(store) => (
          <StoreContent store={store} page={page} bannerHeight={BANNER_HEIGHT}>
            {modeSwitch}
          </StoreContent>
        )}
      </QueryView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ modeSwitch: { paddingVertical: spacing.sm } });
