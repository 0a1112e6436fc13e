import type { ReactElement } from 'react';

import { StoreEditForm } from './store-edit-form';
import { useApiQuery } from '../../api/use-api-query';
import { FormQueryView } from '../../features/forms/form-query-view';
import { useOwnStoreId } from '../../features/session/session-context';
import { Header, Screen } from '../../ui';

export function StoreEditScreen(): ReactElement {
  const storeQuery = useApiQuery('getStore', { params: { id: useOwnStoreId() } });
  return (
    <Screen>
      <Header title="Edit store" />
      <FormQueryView query={storeQuery} itemName="store">
        {(store) => <StoreEditForm store={store} />}
      </FormQueryView>
    </Screen>
  );
}
