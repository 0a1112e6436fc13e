import { type UseQueryResult, useQueryClient } from '@tanstack/react-query';
import type { Client } from '@toile/contract';

import { listCachedItems } from '../../api/query-cache';
import { useApiQuery } from '../../api/use-api-query';

/** Starts from the list's copy of the client, and refetches it. */
export function useClientQuery(clientId: string): UseQueryResult<Client> {
  const queryClient = useQueryClient();
  return useApiQuery(
    'getClient',
    { params: { id: clientId } },
    {
      initialData: () =>
        listCachedItems(queryClient, ['listClients']).find(({ id }) => id === clientId),
      initialDataUpdatedAt: 0,
    },
  );
}
