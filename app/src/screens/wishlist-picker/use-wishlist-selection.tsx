import type { Product } from '@toile/contract';
import type { ReactElement } from 'react';

import { useApiQuery } from '../../api/use-api-query';
import {
  useChangeWishlist,
  usePendingWishlistChanges,
} from '../../features/wishlist/use-wishlist-changes';
import { applyChangeToProductIds } from '../../features/wishlist/wishlist-cache';
import { WishlistToggle } from '../../features/wishlist/wishlist-toggle';

/** The `ProductGrid` props that make each tile add its product to the wishlist or remove it. */
export interface WishlistSelection {
  renderAction: (product: Product) => ReactElement;
  onPressProduct: (product: Product) => void;
}

export function useWishlistSelection(): WishlistSelection {
  const changeWishlist = useChangeWishlist();
  const confirmedIds = useApiQuery('listWishlistProductIds', {}).data?.productIds ?? [];
  const productIds = new Set(
    usePendingWishlistChanges().reduce(applyChangeToProductIds, confirmedIds),
  );

  function toggleProduct(product: Product): void {
    changeWishlist({ product, isInWishlist: !productIds.has(product.id) });
  }

  return {
    onPressProduct: toggleProduct,
    renderAction: (product) => (
      <WishlistToggle
        productName={product.name}
        isInWishlist={productIds.has(product.id)}
        variant="floatingSmall"
        onPress={() => toggleProduct(product)}
      />
    ),
  };
}
