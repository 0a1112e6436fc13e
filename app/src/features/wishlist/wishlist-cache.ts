import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Page, Product, ProductDetail } from '@toile/contract';

import type { ApiInput, ApiResponse } from '../../api/api-client';
import { createQueryKey } from '../../api/query-cache';

export interface WishlistChange {
  product: Product;
  isInWishlist: boolean;
}

export function createWishlistInput(ownerId: string): ApiInput<'listWishlistItems'> {
  return { params: { id: ownerId }, query: {} };
}

/** An added product goes first, as on the server. */
export function applyChangeToProducts(
  products: Product[],
  { product, isInWishlist }: WishlistChange,
): Product[] {
  const otherProducts = products.filter(({ id }) => id !== product.id);
  return isInWishlist ? [product, ...otherProducts] : otherProducts;
}

export function applyChangeToProductIds(
  productIds: string[],
  { product, isInWishlist }: WishlistChange,
): string[] {
  const otherIds = productIds.filter((id) => id !== product.id);
  return isInWishlist ? [product.id, ...otherIds] : otherIds;
}

/** Writes a change that the server has confirmed to the cached product and the cached wishlist. */
export function storeWishlistChange(
  queryClient: QueryClient,
  ownerId: string,
  change: WishlistChange,
): void {
  const { product, isInWishlist } = change;
  queryClient.setQueryData<ApiResponse<'listWishlistProductIds'>>(
    createQueryKey('listWishlistProductIds', {}),
    (data) => data && { productIds: applyChangeToProductIds(data.productIds, change) },
  );
  queryClient.setQueryData<ProductDetail>(
    createQueryKey('getProduct', { params: { id: product.id } }),
    (detail) => detail && { ...detail, isInWishlist },
  );
  queryClient.setQueryData<InfiniteData<Page<Product>>>(
    createQueryKey('listWishlistItems', createWishlistInput(ownerId)),
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, pageIndex) => ({
          ...page,
          items: applyChangeToProducts(page.items, {
            product,
            isInWishlist: isInWishlist && pageIndex === 0,
          }),
        })),
      },
  );
}
