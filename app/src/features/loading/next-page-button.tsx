import type { ReactElement } from 'react';

import type { PagedQuery } from '../../api/use-paged-query';
import { Button } from '../../ui';
import { useWriteGuard } from '../forms/use-write-guard';

/** Pages a list that is one section of a screen. Null after the last page. */
export function NextPageButton({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { showError } = useWriteGuard();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label="Show more"
      variant="plain"
      isSmall
      isPending={query.isFetchingNextPage}
      requiresConnection
      onPress={() => query.fetchNextPage({ throwOnError: true }).catch(showError)}
    />
  );
}
