import type { Badges } from '@toile/contract';

import { useApiQuery } from '../../api/use-api-query';
import { useRefetchOnFocus } from '../navigation/use-refetch-on-focus';

const EMPTY_COUNTS = { unreadMessageCount: 0, unseenOrderCount: 0 };
const EMPTY_BADGES: Badges = {
  customer: { ...EMPTY_COUNTS, unseenReplyCount: 0 },
  designer: EMPTY_COUNTS,
};

/** The server's counts for both modes; zero until they have loaded. */
export function useBadges(): Badges {
  // Server events keep the counts current, so a further header or tab needs no request.
  const { data } = useApiQuery(
    'getBadges',
    {},
    { refetchOnMount: ({ state }) => state.isInvalidated },
  );
  return data ?? EMPTY_BADGES;
}

/** Tickets belong to the account, so this count applies in both modes. */
export function useUnseenReplyCount(): number {
  return useBadges().customer.unseenReplyCount;
}

/** Refetches the counts on focus, since a ticket reply sends no event. Returns `refetchBadges`. */
export function useBadgeRefresh(): () => Promise<unknown> {
  const { refetch } = useApiQuery('getBadges', {});
  useRefetchOnFocus(refetch);
  return refetch;
}
