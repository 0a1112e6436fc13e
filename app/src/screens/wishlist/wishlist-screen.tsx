import type { Product } from '@toile/contract';
import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { useOwnWishlist } from './use-own-wishlist';
import { VisibilitySettings } from './visibility-settings';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { ProductGrid } from '../../features/products/product-grid';
import { useChangeWishlist } from '../../features/wishlist/use-wishlist-changes';
import { Header, IconButton, Screen, useToast } from '../../ui';

export function WishlistScreen({ navigation }: ScreenProps<'Wishlist'>): ReactElement {
  const showToast = useToast();
  const wishlistQuery = useOwnWishlist();
  const changeWishlist = useChangeWishlist();

  function openPicker(): void {
    navigation.navigate('WishlistPicker');
  }

  function removeProduct(product: Product): void {
    changeWishlist({ product, isInWishlist: false }, () =>
      showToast({
        message: 'Removed from your wishlist',
        action: { label: 'Undo', onPress: () => changeWishlist({ product, isInWishlist: true }) },
      }),
    );
  }

  return (
    <Screen>
      <Header title="Wishlist">
        <IconButton icon={Plus} label="Add to wishlist" onPress={openPicker} />
      </Header>
      <ProductGrid
        query={wishlistQuery}
        header={<VisibilitySettings />}
        renderAction={(product) => (
          <IconButton
            icon={X}
            label={`Remove ${product.name} from wishlist`}
            variant="floatingSmall"
            requiresConnection
            onPress={() => removeProduct(product)}
          />
        )}
        emptyState={{
          icon: Gift,
          title: 'Your wishlist is empty',
          description: 'Tap + on any piece that you would love to have made for you.',
          action: { label: 'Add pieces', onPress: openPicker },
        }}
      />
    </Screen>
  );
}
