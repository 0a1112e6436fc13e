import { type QueryClient, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Product, ProductSummary, StoreSummary } from '@toile/contract';

import { listCachedCatalogue } from '../../features/posts/cached-catalogue';

/** What lists know of a product: a grid lacks its store, and a post its description and variants. */
export type ProductPreview = ProductSummary & Partial<Product> & { store?: StoreSummary };

function findCachedProduct(
  queryClient: QueryClient,
  productId: string,
): ProductPreview | undefined {
  const { posts, products } = listCachedCatalogue(queryClient);
  const product = [...products, ...posts.flatMap((post) => post.products)].find(
    ({ id }) => id === productId,
  );
  return (
    product && {
      ...product,
      store: posts.find(({ storeId }) => storeId === product.storeId)?.store,
    }
  );
}

/**
 * The preview is a query of its own, since other screens rely on `getProduct` being complete, and a
 * save updates only what is in the query cache.
 */
export function useProductPreview(productId: string): ProductPreview | undefined {
  const queryClient = useQueryClient();
  return useQuery<ProductPreview>({
    queryKey: ['productPreview', productId],
    queryFn: skipToken,
    initialData: () => findCachedProduct(queryClient, productId),
    gcTime: 0,
  }).data;
}
