import type { ReactElement } from 'react';

import { EditClientForm } from './edit-client-form';
import { NewClientForm } from './new-client-form';
import { useClientQuery } from '../../features/clients/use-client-query';
import { FormQueryView } from '../../features/forms/form-query-view';
import type { ScreenProps } from '../../features/navigation/screen-params';
import { Header, Screen } from '../../ui';

function ExistingClientForm({ clientId }: { clientId: string }): ReactElement {
  return (
    <FormQueryView query={useClientQuery(clientId)} itemName="client">
      {(client) => <EditClientForm client={client} />}
    </FormQueryView>
  );
}

export function ClientFormScreen({ route }: ScreenProps<'ClientForm'>): ReactElement {
  const { clientId } = route.params;
  return (
    <Screen>
      <Header title={clientId ? 'Edit client' : 'New client'} />
      {clientId ? <ExistingClientForm clientId={clientId} /> : <NewClientForm />}
    </Screen>
  );
}
