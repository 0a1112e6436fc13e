import type { IndexDescription } from 'mongodb';

/** A deleted account whose erasure has yet to be repeated. */
export interface ErasureDocument {
  /** The deleted user's id. */
  _id: string;
  nextAttemptAt: Date;
}

export const erasureIndexes: IndexDescription[] = [{ key: { nextAttemptAt: 1 } }];
