import { useQueryClient } from '@tanstack/react-query';
import type { MeasurementSet } from '@toile/contract';
import type { ReactElement } from 'react';

import { MeasurementFormSkeleton } from './measurement-form-skeleton';
import { listCachedItems } from '../../api/query-cache';
import { hasErrorCode } from '../../api/request-error';
import { useApiQuery } from '../../api/use-api-query';
import { Header, Screen } from '../../ui';
import { QueryView } from '../loading/query-view';

interface MeasurementSetLoaderProps {
  setId: string | undefined;
  /** Renders a whole screen. It receives undefined if there is no `setId`. */
  children: (set: MeasurementSet | undefined) => ReactElement;
}

export function MeasurementSetLoader({ setId, children }: MeasurementSetLoaderProps): ReactElement {
  const queryClient = useQueryClient();
  const setQuery = useApiQuery(
    'getMeasurementSet',
    { params: { id: setId ?? '' } },
    {
      enabled: setId !== undefined,
      initialData: () =>
        listCachedItems(queryClient, ['listMeasurementSets']).find(({ id }) => id === setId),
      initialDataUpdatedAt: 0,
    },
  );

  const isDeleted = hasErrorCode(setQuery.error, 'not_found');
  if (setId === undefined || (setQuery.data && !isDeleted)) return children(setQuery.data);
  return (
    <Screen>
      <Header title="Measurements" />
      <QueryView query={setQuery} skeleton={<MeasurementFormSkeleton />} itemName="set">
        {children}
      </QueryView>
    </Screen>
  );
}
