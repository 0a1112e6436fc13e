import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { CategoryGrid } from './category-grid';
import { RecentSearches } from './recent-searches';
import { SearchView } from './search-view';
import { useRecentSearches } from './use-recent-searches';
import { TabScreen } from '../../features/navigation/tab-screen';
import { DebouncedSearchField } from '../../features/search/debounced-search-field';
import { SearchBody } from '../../features/search/search-body';
import { Button, Column, Row, spacing, useHardwareBack } from '../../ui';

export function DiscoverScreen(): ReactElement {
  const { addRecentSearch } = useRecentSearches();
  const [hasOpenedSearch, setHasOpenedSearch] = useState(false);
  const [query, setQuery] = useState('');
  // The field owns its text, so replacing the text takes a new key.
  const [fieldKey, setFieldKey] = useState(0);
  const isSearching = hasOpenedSearch || query !== '';

  function replaceQuery(newQuery: string): void {
    Keyboard.dismiss();
    setQuery(newQuery);
    setFieldKey(fieldKey + 1);
  }

  function leaveSearch(): void {
    replaceQuery('');
    setHasOpenedSearch(false);
  }

  function repeatSearch(recentQuery: string): void {
    replaceQuery(recentQuery);
    addRecentSearch(recentQuery);
  }

  function finishTyping(): void {
    Keyboard.dismiss();
    addRecentSearch(query);
  }

  useHardwareBack(useIsFocused() && isSearching, leaveSearch);

  return (
    <TabScreen title="Discover">
      <Row hasGutter gap="md" style={styles.searchBar}>
        <Column isFlexible>
          <DebouncedSearchField
            key={fieldKey}
            placeholder="Search pieces and designers"
            initialText={query}
            onFocus={() => setHasOpenedSearch(true)}
            onSearch={setQuery}
            onSubmit={addRecentSearch}
          />
        </Column>
        {isSearching && <Button label="Cancel" variant="plain" isSmall onPress={leaveSearch} />}
      </Row>
      {isSearching ? (
        <SearchBody>
          {query === '' ? (
            <RecentSearches onSelect={repeatSearch} />
          ) : (
            <SearchView query={query} onOpenResult={finishTyping} onLeave={leaveSearch} />
          )}
        </SearchBody>
      ) : (
        <CategoryGrid />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
