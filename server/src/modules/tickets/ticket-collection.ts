import type { ReportedKind, TicketStatus, TicketType } from '@toile/contract';
import type { IndexDescription } from 'mongodb';

import { type IdempotencyFields, idempotencyIndex } from '../../persistence/idempotency.ts';

/** A copy of what was reported, so that staff can read it after its author edits or deletes it. */
export interface ReportedContent {
  kind: ReportedKind;
  targetId: string;
  authorId: string;
  excerpt: string;
  imageUrls: string[];
}

/** Staff set `status` and `reply` in the database console. */
export interface TicketDocument extends IdempotencyFields {
  _id: string;
  userId: string;
  type: TicketType;
  subject: string;
  body: string;
  status: TicketStatus;
  reply: string | null;
  /** A copy of `reply` from when the user last saw it, so that staff have no flag to reset. */
  seenReply?: string | null;
  orderId: string | null;
  reportedContent: ReportedContent | null;
  createdAt: Date;
}

export const ticketIndexes: IndexDescription[] = [
  { key: { userId: 1, createdAt: -1, _id: -1 } },
  { key: { status: 1, createdAt: 1 } },
  { key: { userId: 1, status: 1 } },
  { key: { 'reportedContent.authorId': 1 }, sparse: true },
  idempotencyIndex,
];
