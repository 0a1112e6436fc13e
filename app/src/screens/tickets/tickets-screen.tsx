import Mail from 'lucide-react-native/icons/mail';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { TicketRow } from './ticket-row';
import { TicketsSkeleton } from './tickets-skeleton';
import { usePagedQuery } from '../../api/use-paged-query';
import { PagedList } from '../../features/loading/paged-list';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { useRefetchOnFocus } from '../../features/navigation/use-refetch-on-focus';
import { Header, IconButton, Screen } from '../../ui';

export function TicketsScreen({ navigation }: ScreenProps<'Tickets'>): ReactElement {
  const ticketsQuery = usePagedQuery('listTickets', { query: {} });
  useRefetchOnFocus(ticketsQuery.refetch);

  function openTicketForm(): void {
    navigation.navigate('TicketForm', {});
  }

  return (
    <Screen>
      <Header title="My tickets">
        <IconButton icon={Plus} label="New ticket" onPress={openTicketForm} />
      </Header>
      <PagedList
        query={ticketsQuery}
        skeleton={<TicketsSkeleton />}
        emptyState={{
          icon: Mail,
          title: 'No tickets yet',
          description: 'Ask a question or make a complaint, and our reply appears here.',
          action: { label: 'Submit ticket', onPress: openTicketForm },
        }}
        renderItem={({ item }) => <TicketRow ticket={item} />}
      />
    </Screen>
  );
}
