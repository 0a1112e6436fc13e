import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, memo, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FaqItem } from './faq-item';
import { searchFaq } from './faq-search';
import { SupportContacts } from './support-contacts';
import { ScreenScrollView } from '../../features/loading/screen-scroll-view';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { SearchBody } from '../../features/search/search-body';
import { TicketsMenuRow } from '../../features/tickets/tickets-menu-row';
import {
  ActionBar,
  Button,
  Column,
  EmptyState,
  Header,
  Screen,
  SearchField,
  Section,
  spacing,
} from '../../ui';

const HelpContent = memo(function HelpContent({
  searchText,
}: {
  searchText: string;
}): ReactElement {
  const topics = searchFaq(searchText);
  return (
    // The key returns the view to its top for each search.
    <ScreenScrollView key={searchText}>
      {searchText === '' && (
        <Section title="Contact" gap="xs">
          <Column>
            <SupportContacts />
            <TicketsMenuRow />
          </Column>
        </Section>
      )}
      {topics.map(({ title, entries }) => (
        <Section key={title} title={title} gap="xs">
          <Column>
            {entries.map((entry) => (
              <FaqItem key={entry.question} {...entry} />
            ))}
          </Column>
        </Section>
      ))}
      {topics.length === 0 && (
        <EmptyState
          icon={SearchX}
          title="No answers found"
          description="Try another word, or submit a ticket and we'll help."
        />
      )}
    </ScreenScrollView>
  );
});

export function HelpScreen({ navigation }: ScreenProps<'Help'>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText.trim());
  return (
    <Screen>
      <Header title="Help & contacts" />
      <Column hasGutter style={styles.search}>
        <SearchField placeholder="Search help" value={searchText} onChangeText={setSearchText} />
      </Column>
      <SearchBody>
        <HelpContent searchText={deferredSearchText} />
      </SearchBody>
      <ActionBar>
        <Button label="Submit ticket" onPress={() => navigation.navigate('TicketForm', {})} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingTop: spacing.xs, paddingBottom: spacing.md } });
