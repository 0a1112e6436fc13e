import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';

import { CategoryGrid } from './category-grid';
import { RecentSearches } from './recent-searches';
import { SearchView } from './search-view';
import { useRecentSearches } from './use-recent-searches';
import { TabScreen } from '../../features/navigation/tab-screen';
import { DebouncedSearchField } from '../../features/search/debounced-search-field';
import { SearchBody } from '../../features/search/search-body';
import {
  Button,
  COMPACT_MAX_FONT_SCALE,
  Column,
  MaxFontScaleContext,
  Row,
  spacing,
  useHardwareBack,
} from '../../ui';

const SEARCH_LABEL = 'Search pieces and designers';
/** At a font scale of 1. A narrower window would cut `SEARCH_LABEL` beside Cancel. */
const MIN_FULL_LABEL_WINDOW_WIDTH = 360;

export function DiscoverScreen(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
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
            aria-label={SEARCH_LABEL}
            placeholder={width / fontScale >= MIN_FULL_LABEL_WINDOW_WIDTH ? SEARCH_LABEL : 'Search'}
            initialText={query}
            onFocus={() => setHasOpenedSearch(true)}
            onSearch={setQuery}
            onSubmit={addRecentSearch}
          />
        </Column>
        {isSearching && (
          <MaxFontScaleContext value={COMPACT_MAX_FONT_SCALE}>
            <Button label="Cancel" variant="plain" isSmall onPress={leaveSearch} />
          </MaxFontScaleContext>
        )}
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
