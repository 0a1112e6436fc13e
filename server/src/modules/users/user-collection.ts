import type { Role } from '@toile/contract';
import type { IndexDescription } from 'mongodb';

export interface UserDocument {
  _id: string;
  /** The normalized email address that identifies the account at sign-in. */
  authId: string;
  displayName: string;
  avatarUrl: string | null;
  mode: Role;
  storeId: string | null;
  blockedUserIds: string[];
  isSuspended: boolean;
  /** Set while account deletion runs. */
  deletingAt?: Date;
  /** Set once the deletion has passed its check and can no longer be refused. */
  isErasing?: true;
  /** Present with `deletingAt`: when resumeAccountDeletions takes over. */
  nextAttemptAt?: Date;
  createdAt: Date;
}

export const userIndexes: IndexDescription[] = [
  { key: { authId: 1 }, unique: true },
  { key: { nextAttemptAt: 1 }, sparse: true },
];
