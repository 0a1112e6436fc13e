import type { ReactElement } from 'react';

import type { PagedQuery } from '../../api/use-paged-query';
import { useWriteGuard } from '../../features/forms/use-write-guard';
import { Button } from '../../ui';

export function NextPageButton({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { runIfOnline, showError } = useWriteGuard();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label="Show more"
      variant="plain"
      isSmall
      isPending={query.isFetchingNextPage}
      onPress={() =>
        runIfOnline(() => query.fetchNextPage({ throwOnError: true }).catch(showError))
      }
    />
  );
}
