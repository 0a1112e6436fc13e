import type { Ticket } from '@toile/contract';

import type { TicketDocument } from './ticket-collection.ts';

export function presentTicket(ticket: TicketDocument): Ticket {
  return {
    ...ticket,
    id: ticket._id,
    // Staff edit tickets by hand, and may remove a reply with $unset.
    reply: ticket.reply ?? null,
    hasUnseenReply: Boolean(ticket.reply) && ticket.reply !== ticket.seenReply,
    createdAt: ticket.createdAt.toISOString(),
  };
}
