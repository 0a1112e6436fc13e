import SearchX from 'lucide-react-native/icons/search-x';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ClientRow } from './client-row';
import { useIsOnline } from '../../api/connectivity';
import { usePagedQuery } from '../../api/use-paged-query';
import { PagedList } from '../../features/loading/paged-list';
import { useAppNavigation } from '../../features/navigation/screen-params';
import { TabScreen } from '../../features/navigation/tab-screen';
import { DebouncedSearchField } from '../../features/search/debounced-search-field';
import { SearchBody } from '../../features/search/search-body';
import { Column, IconButton, SkeletonRows, spacing } from '../../ui';

const NO_MATCH_STATE = {
  icon: SearchX,
  title: 'No client found',
  description: 'Check the spelling, or try the start of their name.',
};

export function ClientsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const clientsQuery = usePagedQuery(
    'listClients',
    { query: { query: searchText || undefined, sort: 'name' } },
    // Offline, the previous items would stay on screen as if they were the results.
    { keepsPreviousItems: useIsOnline() },
  );

  const isSearching = searchText !== '' || clientsQuery.isPlaceholderData;
  const hasNoClients = !isSearching && clientsQuery.data?.length === 0;

  function addClient(): void {
    navigation.navigate('ClientForm', {});
  }

  const noClientsState = {
    icon: Users,
    title: 'No clients yet',
    description: 'Customers appear here when they order, along with anyone you add.',
    action: { label: 'Add your first client', onPress: addClient },
  };
  return (
    <TabScreen
      title="Clients"
      actions={<IconButton icon={UserPlus} label="Add client" onPress={addClient} />}
    >
      {!hasNoClients && (
        <Column hasGutter style={styles.search}>
          <DebouncedSearchField placeholder="Search by name" onSearch={setSearchText} />
        </Column>
      )}
      <SearchBody>
        <PagedList
          query={clientsQuery}
          renderItem={({ item }) => <ClientRow client={item} />}
          skeleton={<SkeletonRows leading="avatar" />}
          emptyState={isSearching ? NO_MATCH_STATE : noClientsState}
        />
      </SearchBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({ search: { paddingTop: spacing.xs, paddingBottom: spacing.sm } });
