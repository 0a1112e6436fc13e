import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { MeasurementSet, Page, RouteName } from '@toile/contract';

import { createQueryKey, setCachedResponse } from '../../api/query-cache';

/** The routes whose responses list or count measurement sets. */
export const MEASUREMENT_SET_ROUTES: readonly RouteName[] = [
  'listMeasurementSets',
  'getAccountSummary',
  'listClients',
  'getClient',
];

/** Shows a saved set on the previous screen before its list has been refetched. */
export function cacheSavedSet(queryClient: QueryClient, set: MeasurementSet): void {
  setCachedResponse(queryClient, 'getMeasurementSet', { params: { id: set.id } }, set);
  queryClient.setQueryData<InfiniteData<Page<MeasurementSet>>>(
    createQueryKey('listMeasurementSets', { query: { clientId: set.clientId ?? undefined } }),
    (data) => {
      if (!data) return undefined;
      const isNew = !data.pages.some(({ items }) => items.some(({ id }) => id === set.id));
      const pages = data.pages.map((page, index) => {
        const items = page.items.map((item) => (item.id === set.id ? set : item));
        return { ...page, items: isNew && index === 0 ? [set, ...items] : items };
      });
      return { ...data, pages };
    },
  );
}
