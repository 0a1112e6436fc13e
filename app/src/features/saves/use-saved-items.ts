import type { Post, Product, SavedItemKind } from '@toile/contract';

import { type PagedQuery, usePagedQuery } from '../../api/use-paged-query';

interface SavedItems {
  post: Post;
  product: Product;
}

/** Narrows the route's union of posts and products to the requested `kind`. */
export function useSavedItems<Kind extends SavedItemKind>(
  kind: Kind,
): PagedQuery<SavedItems[Kind]> {
  return usePagedQuery('listSavedItems', { query: { kind } }) as PagedQuery<SavedItems[Kind]>;
}
