import type { ServerEvent } from '@toile/contract';
import type { CreateCollectionOptions } from 'mongodb';

export type EventPayload =
  | { kind: 'event'; userId: string; event: ServerEvent }
  /** A reference, because account deletion cannot erase text from a capped collection. */
  | { kind: 'message'; userId: string; messageId: string }
  | { kind: 'disconnect'; sessionIds: string[] }
  /** Marks the position from which a subscriber reads. */
  | { kind: 'marker' };

export type EventDocument = EventPayload & { _id: string };

export const EVENT_COLLECTION_OPTIONS: CreateCollectionOptions = {
  capped: true,
  size: 4 * 1024 * 1024,
};
