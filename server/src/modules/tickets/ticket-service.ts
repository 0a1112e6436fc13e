import {
  type ContentReportFields,
  LIMITS,
  type Page,
  type ReportReason,
  type Ticket,
  type TicketFields,
} from '@toile/contract';

import { requireReportedContent } from './reported-content.ts';
import type { TicketDocument } from './ticket-collection.ts';
import { presentTicket } from './ticket-presenter.ts';
import { createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { assertBelowLimit } from '../../persistence/document-limit.ts';
import { type IdempotencyFields, createOnce } from '../../persistence/idempotency.ts';
import { createId } from '../../persistence/ids.ts';
import { findPage } from '../../persistence/pagination.ts';
import { requireOwnOrder } from '../orders/order-service.ts';
import type { UserDocument } from '../users/user-collection.ts';

/** The reporter reads these in their list of tickets. */
const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  scam: 'Scam or fraud',
  copied: 'Copied work',
  offensive: 'Offensive content',
  other: 'Something else',
};

type NewTicket = TicketFields &
  IdempotencyFields &
  Partial<Pick<TicketDocument, 'reportedContent'>>;

interface LinkedTicketFields {
  userId: string;
  orderId: string;
  reportId: string;
  subject: string;
  body: string;
}

async function insertTicket(
  context: Context,
  userId: string,
  fields: NewTicket,
): Promise<TicketDocument> {
  const { tickets } = context.database;
  await assertBelowLimit(tickets, { userId, status: 'open' }, LIMITS.openTicketCount);
  const ticket: TicketDocument = {
    _id: createId(),
    userId,
    ...fields,
    orderId: fields.orderId ?? null,
    reportedContent: fields.reportedContent ?? null,
    status: 'open',
    reply: null,
    createdAt: context.clock.getTime(),
  };
  await tickets.insertOne(ticket);
  return ticket;
}

export async function createTicket(
  context: Context,
  user: UserDocument,
  input: TicketFields,
  idempotencyKey?: string,
): Promise<Ticket> {
  const request = { userId: user._id, idempotencyKey, input };
  const ticket = await createOnce(context.database.tickets, request, async (idempotencyFields) => {
    if (input.orderId) await requireOwnOrder(context, user, input.orderId);
    return insertTicket(context, user._id, { ...input, ...idempotencyFields });
  });
  return presentTicket(ticket);
}

/** The complaint for an escalated problem report. Repeating it returns the same ticket. */
export async function createLinkedTicket(
  context: Context,
  { userId, reportId, ...fields }: LinkedTicketFields,
): Promise<Ticket> {
  // A client's Idempotency-Key is a UUID, so it cannot collide with this key.
  const request = { userId, idempotencyKey: `problem-report:${reportId}`, input: reportId };
  const ticket = await createOnce(context.database.tickets, request, (idempotencyFields) =>
    insertTicket(context, userId, { type: 'complaint', ...fields, ...idempotencyFields }),
  );
  return presentTicket(ticket);
}

export async function reportContent(
  context: Context,
  userId: string,
  input: ContentReportFields,
  idempotencyKey?: string,
): Promise<Ticket> {
  const reasonLabel = REPORT_REASON_LABELS[input.reason];
  const request = { userId, idempotencyKey, input };
  const ticket = await createOnce(context.database.tickets, request, async (idempotencyFields) =>
    insertTicket(context, userId, {
      type: 'complaint',
      subject: `Reported ${input.kind}: ${reasonLabel}`,
      body: input.details || reasonLabel,
      reportedContent: await requireReportedContent(context, userId, input),
      ...idempotencyFields,
    }),
  );
  return presentTicket(ticket);
}

export async function getTicket(
  context: Context,
  userId: string,
  ticketId: string,
): Promise<Ticket> {
  const ticket = await context.database.tickets.findOne({ _id: ticketId, userId });
  if (!ticket) throw createNotFoundError('Ticket', ticketId);
  return presentTicket(ticket);
}

export async function markTicketSeen(
  context: Context,
  userId: string,
  ticketId: string,
): Promise<void> {
  const { matchedCount } = await context.database.tickets.updateOne({ _id: ticketId, userId }, [
    { $set: { seenReply: '$reply' } },
  ]);
  if (matchedCount === 0) throw createNotFoundError('Ticket', ticketId);
}

export async function listTickets(
  context: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Ticket>> {
  const { items, nextCursor } = await findPage(context.database.tickets, { userId }, { cursor });
  return { items: items.map(presentTicket), nextCursor };
}
