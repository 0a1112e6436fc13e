import { useIsFocused } from '@react-navigation/native';
import type { Ticket } from '@toile/contract';
import { useEffect } from 'react';

import { useIsOnline } from '../../api/connectivity';
import { useApiMutation } from '../../api/use-api-mutation';

/** Also marks a reply that arrives while the ticket is on screen. */
export function useMarkTicketSeen(ticket: Ticket | undefined): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate } = useApiMutation('markTicketSeen', {
    invalidatedRoutes: ['getBadges', 'listTickets', 'getTicket'],
  });
  useEffect(() => {
    if (ticket?.hasUnseenReply && isFocused && isOnline) mutate({ params: { id: ticket.id } });
  }, [ticket, isFocused, isOnline, mutate]);
}
