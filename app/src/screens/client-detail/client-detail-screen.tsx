import { useQueryClient } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { ClientDetailSkeleton } from './client-detail-skeleton';
import { ClientMeasurements } from './client-measurements';
import { ClientOrders } from './client-orders';
import { ClientSummary } from './client-summary';
import { DeleteClientRow } from './delete-client-row';
import { invalidateRoutes } from '../../api/query-cache';
import { hasErrorCode } from '../../api/request-error';
import { useClientQuery } from '../../features/clients/use-client-query';
import { QueryView } from '../../features/loading/query-view';
import { ScreenScrollView } from '../../features/loading/screen-scroll-view';
import { useRefreshControl } from '../../features/loading/use-refresh-control';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { ExpandableText, Header, IconButton, Screen, Section } from '../../ui';

export function ClientDetailScreen({
  navigation,
  route,
}: ScreenProps<'ClientDetail'>): ReactElement {
  const { clientId } = route.params;
  const queryClient = useQueryClient();
  const clientQuery = useClientQuery(clientId);
  const refreshControl = useRefreshControl(() =>
    invalidateRoutes(queryClient, ['getClient', 'listMeasurementSets', 'listOrders']),
  );

  return (
    <Screen>
      <Header title="Client">
        {!hasErrorCode(clientQuery.error, 'not_found') && (
          <IconButton
            icon={Pencil}
            label="Edit client"
            onPress={() => navigation.navigate('ClientForm', { clientId })}
          />
        )}
      </Header>
      <QueryView query={clientQuery} skeleton={<ClientDetailSkeleton />} itemName="client">
        {(client) => (
          <ScreenScrollView refreshControl={refreshControl}>
            <ClientSummary client={client} />
            {client.notes !== '' && (
              <Section title="Your notes">
                <ExpandableText text={client.notes} collapsedLineCount={6} />
              </Section>
            )}
            <ClientMeasurements client={client} />
            {client.userId !== null && <ClientOrders customerId={client.userId} />}
            {client.source === 'added' && <DeleteClientRow client={client} />}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
