import type { Product } from '@toile/contract';
import { type ReactElement, useEffect } from 'react';

import { useOwnWishlist } from '../../features/wishlist/use-own-wishlist';
import { useChangeWishlist } from '../../features/wishlist/use-wishlist-changes';
import { WishlistToggle } from '../../features/wishlist/wishlist-toggle';

/** The `ProductGrid` props that make each tile add its product to the wishlist or remove it. */
export interface WishlistSelection {
  renderAction: (product: Product) => ReactElement;
  onPressProduct: (product: Product) => void;
}

export function useWishlistSelection(): WishlistSelection {
  const changeWishlist = useChangeWishlist();
  const { data: products, hasNextPage, isFetching, isError, fetchNextPage } = useOwnWishlist();
  const productIds = new Set(products?.map(({ id }) => id));

  // A listed product does not say whether it is in the wishlist, so this needs every page.
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [productIds.size, hasNextPage, isFetching, isError, fetchNextPage]);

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
