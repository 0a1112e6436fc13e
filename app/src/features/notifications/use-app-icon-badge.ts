import { useEffect } from 'react';

import { useApiQuery } from '../../api/use-api-query';
import { useDeviceServices } from '../../services/device-services';

/** Shows the total of both modes and the ticket replies on the app's icon. */
export function useAppIconBadge(): void {
  const { push } = useDeviceServices();
  const { data: badges, isFetchedAfterMount } = useApiQuery('getBadges', {});
  const totalCount = Object.values(badges ?? {}).reduce(
    (sum, counts) => sum + counts.unreadMessageCount + counts.unseenOrderCount,
    badges?.customer.unseenReplyCount ?? 0,
  );
  // On Android a count of 0 also dismisses every notification, so a placeholder must not set it.
  const isLoaded = badges !== undefined && isFetchedAfterMount;

  useEffect(() => {
    if (isLoaded) void push.setBadgeCount(totalCount);
  }, [push, isLoaded, totalCount]);
}
