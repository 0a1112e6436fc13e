import type { IndexDescription } from 'mongodb';

export interface SignInCodeDocument {
  /** The email address. */
  _id: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export interface QuotaEntry {
  id: string;
  at: Date;
}

/** Recent uses of an email address, newest first. It outlives each code. */
export interface SignInQuotaDocument {
  /** The email address. */
  _id: string;
  codeRequests?: QuotaEntry[];
  failedAttempts?: QuotaEntry[];
  expiresAt: Date;
}

export const signInIndexes: IndexDescription[] = [{ key: { expiresAt: 1 }, expireAfterSeconds: 0 }];
