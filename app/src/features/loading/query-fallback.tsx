import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';

import { OFFLINE_TITLE, describeError } from '../../api/error-text';
import { hasErrorCode } from '../../api/request-error';
import { EmptyState, Skeleton } from '../../ui';
import { useAppNavigation } from '../navigation/screen-params';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => unknown };
  skeleton: ReactNode;
  /** What was requested, as in "This post was removed". */
  itemName?: string;
}

/** What a query shows while it has nothing to display: loading, offline, not found or an error. */
export function QueryFallback({
  query,
  skeleton,
  itemName = 'page',
}: QueryFallbackProps): ReactElement {
  const navigation = useAppNavigation();

  if (hasErrorCode(query.error, 'not_found')) {
    return (
      <EmptyState
        icon={SearchX}
        title="No longer available"
        description={`This ${itemName} was removed.`}
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        title={OFFLINE_TITLE}
        description="This will load as soon as you're connected again."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={hasErrorCode(query.error, 'timeout') ? Hourglass : CloudAlert}
        {...describeError(query.error)}
        action={{ label: 'Try again', onPress: () => query.refetch() }}
      />
    );
  }
  return <Skeleton>{skeleton}</Skeleton>;
}
