import type { ProductDetail } from '@toile/contract';
import type { ReactElement } from 'react';

import { useChangeWishlist, usePendingWishlistChanges } from './use-wishlist-changes';
import { WishlistToggle } from './wishlist-toggle';
import { useToast } from '../../ui';
import { useAppNavigation } from '../navigation/screen-params';

export function WishlistButton({ product }: { product: ProductDetail }): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const changeWishlist = useChangeWishlist();
  const pendingChange = usePendingWishlistChanges()
    .filter((change) => change.product.id === product.id)
    .at(-1);
  const { isInWishlist } = pendingChange ?? product;

  function announceChange(): void {
    showToast(
      isInWishlist
        ? { message: 'Removed from your wishlist' }
        : {
            message: 'Added to your wishlist',
            action: { label: 'View', onPress: () => navigation.navigate('Wishlist') },
          },
    );
  }

  return (
    <WishlistToggle
      productName={product.name}
      isInWishlist={isInWishlist}
      variant="floating"
      onPress={() => changeWishlist({ product, isInWishlist: !isInWishlist }, announceChange)}
    />
  );
}
