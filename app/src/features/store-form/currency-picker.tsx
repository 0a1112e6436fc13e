import { FlashList } from '@shopify/flash-list';
import type { Currency } from '@toile/contract';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { searchCurrencies } from './currency-search';
import { Column, EmptyState, Icon, ListRow, SearchField, Text } from '../../ui';
import { DEVICE_LOCALE } from '../formatting/numbers';

/** Scaled with the text, so that the names align. */
const CODE_WIDTH = 40;

interface CurrencyPickerProps {
  selectedCode: string;
  onPick: (code: string) => void;
}

function CurrencyRow({
  currency: { code, name },
  selectedCode,
  onPick,
}: CurrencyPickerProps & { currency: Currency }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isSelected = code === selectedCode;
  return (
    <ListRow
      role="radio"
      aria-label={`${name}, ${code}`}
      aria-checked={isSelected}
      onPress={() => onPick(code)}
    >
      <Text
        variant="captionStrong"
        color="textSecondary"
        style={{ minWidth: CODE_WIDTH * fontScale }}
      >
        {code}
      </Text>
      <Text variant={isSelected ? 'bodyStrong' : 'body'} style={styles.name}>
        {name}
      </Text>
      {isSelected && <Icon source={Check} size={20} />}
    </ListRow>
  );
}

/** The content of a full-height sheet. */
export function CurrencyPicker(props: CurrencyPickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  // With useDeferredValue, fast typing makes FlashList pass an undefined item to renderItem.
  const currencies = useMemo(() => searchCurrencies(searchText, DEVICE_LOCALE), [searchText]);
  return (
    <Column isFlexible gap="sm">
      <Column hasGutter>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder="Search currencies"
        />
      </Column>
      <FlashList
        data={currencies}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => <CurrencyRow currency={item} {...props} />}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No currency found"
            description="Try a country, or a code like EUR."
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
