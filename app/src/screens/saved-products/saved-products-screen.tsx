import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';

import type { ScreenProps } from '../../features/navigation/screen-params';
import { ProductGrid } from '../../features/products/product-grid';
import { useSavedItems } from '../../features/saves/use-saved-items';
import { Header, Screen } from '../../ui';

export function SavedProductsScreen({ navigation }: ScreenProps<'SavedProducts'>): ReactElement {
  return (
    <Screen>
      <Header title="Saved products" />
      <ProductGrid
        query={useSavedItems('product')}
        emptyState={{
          icon: Shirt,
          title: 'No saved products yet',
          description: 'Bookmark a piece to keep it here.',
          action: {
            label: 'Discover pieces',
            onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
          },
        }}
      />
    </Screen>
  );
}
