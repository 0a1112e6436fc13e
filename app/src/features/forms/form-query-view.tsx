import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';

import { FormSkeleton } from './form-skeleton';
import { Skeleton } from '../../ui';
import { QueryView } from '../loading/query-view';

interface FormQueryViewProps<Data> {
  query: UseQueryResult<Data>;
  itemName: string;
  children: (data: Data) => ReactNode;
}

/**
 * A `QueryView` for an edit form. It waits for the first refetch, because a form reads its default
 * values once and would otherwise save stale cached values back.
 */
export function FormQueryView<Data>(props: FormQueryViewProps<Data>): ReactElement {
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && !props.query.isFetching) setHasSettled(true);

  if (hasSettled) return <QueryView {...props} skeleton={<FormSkeleton />} hasBanner={false} />;
  return (
    <Skeleton>
      <FormSkeleton />
    </Skeleton>
  );
}
