import type { ReactElement } from 'react';

import { SearchResultList } from './search-result-list';
import { QueryView } from '../../features/loading/query-view';
import { ProductGridSkeleton } from '../../features/products/product-grid';
import { NoSearchResults } from '../../features/search/no-search-results';
import { useSearchQuery } from '../../features/search/use-search-query';

interface SearchViewProps {
  query: string;
  onOpenResult: () => void;
  onLeave: () => void;
}

export function SearchView({ query, onOpenResult, onLeave }: SearchViewProps): ReactElement {
  const searchQuery = useSearchQuery(query);
  return (
    <QueryView query={searchQuery} skeleton={<ProductGridSkeleton />}>
      {(results) =>
        Object.values(results).some((items) => items.length > 0) ? (
          <SearchResultList query={query} results={results} onOpenResult={onOpenResult} />
        ) : (
          <NoSearchResults action={{ label: 'Browse categories', onPress: onLeave }} />
        )
      }
    </QueryView>
  );
}
