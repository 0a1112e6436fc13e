import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { WishlistSelection } from './use-wishlist-selection';
import { usePagedQuery } from '../../api/use-paged-query';
import { QueryView } from '../../features/loading/query-view';
import {
  ProductGrid,
  ProductGridCell,
  ProductGridSkeleton,
  useProductColumnCount,
} from '../../features/products/product-grid';
import { useSavedItems } from '../../features/saves/use-saved-items';
import { NoSearchResults } from '../../features/search/no-search-results';
import { useSearchQuery } from '../../features/search/use-search-query';
import { spacing } from '../../ui';

export function NewestProducts(selection: WishlistSelection): ReactElement {
  const productsQuery = usePagedQuery('listProducts', { query: { sort: 'newest' } });
  return (
    <ProductGrid
      {...selection}
      query={productsQuery}
      emptyState={{
        icon: Shirt,
        title: 'No pieces yet',
        description: "Designers' new work appears here.",
      }}
    />
  );
}

export function SavedProducts(selection: WishlistSelection): ReactElement {
  const savedQuery = useSavedItems('product');
  return (
    <ProductGrid
      {...selection}
      query={savedQuery}
      emptyState={{
        icon: Bookmark,
        title: 'No saved products yet',
        description: 'Search, or browse the newest pieces.',
      }}
    />
  );
}

export function MatchingProducts({
  query,
  renderAction,
  onPressProduct,
}: WishlistSelection & { query: string }): ReactElement {
  const searchQuery = useSearchQuery(query);
  const columnCount = useProductColumnCount();
  return (
    <QueryView query={searchQuery} skeleton={<ProductGridSkeleton />}>
      {({ products }) =>
        products.length === 0 ? (
          <NoSearchResults />
        ) : (
          <FlashList
            data={products}
            numColumns={columnCount}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <ProductGridCell
                index={index}
                product={item}
                action={renderAction(item)}
                onPress={() => onPressProduct(item)}
              />
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.matches}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ matches: { paddingBottom: spacing.lg } });
