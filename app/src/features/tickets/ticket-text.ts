import type { Ticket, TicketStatus, TicketType } from '@toile/contract';

import { formatLongDate } from '../formatting/dates';

export const TICKET_TYPE_LABELS: Record<TicketType, string> = {
  question: 'Question',
  complaint: 'Complaint',
};

export const TICKET_STATUS_LABELS: Record<TicketStatus, string> = {
  open: 'Open',
  answered: 'Answered',
  closed: 'Closed',
};

/** "Question · 31 January" */
export function describeTicket({ type, createdAt }: Ticket): string {
  return `${TICKET_TYPE_LABELS[type]} · ${formatLongDate(createdAt)}`;
}
