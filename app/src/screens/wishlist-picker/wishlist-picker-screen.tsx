import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MatchingProducts, NewestProducts, SavedProducts } from './picker-lists';
import { useWishlistSelection } from './use-wishlist-selection';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { DebouncedSearchField } from '../../features/search/debounced-search-field';
import { SearchBody } from '../../features/search/search-body';
import {
  ActionBar,
  Button,
  Column,
  Header,
  type Option,
  Screen,
  TabStrip,
  spacing,
} from '../../ui';

type ProductSource = 'newest' | 'saved';

const SOURCE_OPTIONS: Option<ProductSource>[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'saved', label: 'Saved' },
];

export function WishlistPickerScreen({ navigation }: ScreenProps<'WishlistPicker'>): ReactElement {
  const selection = useWishlistSelection();
  const [source, setSource] = useState<ProductSource>('newest');
  const [query, setQuery] = useState('');
  const SourceProducts = source === 'newest' ? NewestProducts : SavedProducts;

  return (
    <Screen>
      <Header title="Add to wishlist" />
      <Column hasGutter style={styles.searchBar}>
        <DebouncedSearchField placeholder="Search pieces" onSearch={setQuery} />
      </Column>
      <SearchBody>
        {query === '' ? (
          <>
            <TabStrip options={SOURCE_OPTIONS} value={source} onChange={setSource} />
            <SourceProducts {...selection} />
          </>
        ) : (
          <MatchingProducts query={query} {...selection} />
        )}
      </SearchBody>
      <ActionBar>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ searchBar: { paddingVertical: spacing.xs } });
