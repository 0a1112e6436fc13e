import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';

import { ProductCheckbox, type ProductSelection } from './product-checkbox';
import { useIsOnline } from '../../api/connectivity';
import { usePagedQuery } from '../../api/use-paged-query';
import { PagedList } from '../../features/loading/paged-list';
import { DebouncedSearchField } from '../../features/search/debounced-search-field';
import { useOwnStoreId } from '../../features/session/session-context';
import { Column, SkeletonRows } from '../../ui';

/** Every product of the store, paged and searchable, as the content of a full-height sheet. */
export function ProductPicker(selection: ProductSelection): ReactElement {
  const [searchText, setSearchText] = useState('');
  const productsQuery = usePagedQuery(
    'listStoreProducts',
    { params: { id: useOwnStoreId() }, query: { query: searchText || undefined } },
    { keepsPreviousItems: useIsOnline() },
  );
  return (
    <Column isFlexible gap="sm">
      <Column hasGutter>
        <DebouncedSearchField placeholder="Search products" onSearch={setSearchText} />
      </Column>
      <PagedList
        query={productsQuery}
        renderItem={({ item }) => (
          <Column hasGutter>
            <ProductCheckbox product={item} {...selection} />
          </Column>
        )}
        skeleton={<SkeletonRows leading="garment" />}
        emptyState={{
          icon: SearchX,
          title: 'No product found',
          description: 'Check the spelling, or try a shorter word.',
        }}
      />
    </Column>
  );
}
