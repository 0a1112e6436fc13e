import Clock from 'lucide-react-native/icons/clock';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRecentSearches } from './use-recent-searches';
import { ScreenScrollView } from '../../features/loading/screen-scroll-view';
import {
  Button,
  Column,
  EmptyState,
  Icon,
  IconButton,
  Row,
  Section,
  Text,
  Touchable,
  sizes,
  spacing,
} from '../../ui';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const { recentSearches, removeRecentSearch, clearRecentSearches } = useRecentSearches();

  if (recentSearches.length === 0) {
    return (
      <ScreenScrollView isFullBleed>
        <EmptyState
          icon={Search}
          title="Find your next piece"
          description="Try a garment, fabric or designer."
        />
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <Section
        title="Recent searches"
        gap="xs"
        action={
          <Button
            label="Clear all"
            accessibilityLabel="Clear all recent searches"
            variant="plain"
            isSmall
            onPress={clearRecentSearches}
          />
        }
      >
        <Column>
          {recentSearches.map((query) => (
            <Row key={query} style={styles.row}>
              <Touchable onPress={() => onSelect(query)} style={styles.search}>
                <Icon source={Clock} size={19} color="textSecondary" />
                <Text numberOfLines={1} style={styles.query}>
                  {query}
                </Text>
              </Touchable>
              <IconButton
                icon={X}
                label={`Remove ${query} from recent searches`}
                color="textSecondary"
                onPress={() => removeRecentSearch(query)}
              />
            </Row>
          ))}
        </Column>
      </Section>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  // Aligns the remove icon, rather than its touch target, with the gutter.
  row: { marginRight: -spacing.md },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
  },
  query: { flex: 1 },
});
