import type { IndexDescription } from 'mongodb';

export interface SessionDocument {
  /** The SHA-256 hash of the token. */
  _id: string;
  userId: string;
  pushToken?: string;
  expiresAt: Date;
}

export const sessionIndexes: IndexDescription[] = [
  { key: { userId: 1 } },
  { key: { pushToken: 1 }, sparse: true },
  { key: { expiresAt: 1 }, expireAfterSeconds: 0 },
];
