import { hash, randomBytes } from 'node:crypto';

import { type User, addDays } from '@toile/contract';

import type { SessionDocument } from './session-collection.ts';
import { consumeSignInCode } from './sign-in-code-service.ts';
import { ApiError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import type { UserDocument } from '../users/user-collection.ts';
import { presentUser } from '../users/user-presenter.ts';
import { findOrCreateUser } from '../users/user-service.ts';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_DAYS = 30;
/** The expiry is rewritten at most this often, so that most requests need no write. */
const RENEWAL_INTERVAL_MS = 10 * 60 * 1000;

export interface Caller {
  user: UserDocument;
  sessionId: string;
}

function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Returns the new session's token, which is stored only as a hash. */
export async function createSession(context: Context, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = addDays(context.clock.getTime(), SESSION_LIFETIME_DAYS);
  await context.database.sessions.insertOne({ _id: hashToken(token), userId, expiresAt });
  return token;
}

export async function signIn(
  context: Context,
  { email, code }: { email: string; code: string },
): Promise<{ token: string; user: User }> {
  await consumeSignInCode(context, email, code);
  const user = await findOrCreateUser(context, email);
  if (user.isSuspended) throw new ApiError('account_suspended', `User ${user._id} is suspended`);
  return { token: await createSession(context, user._id), user: presentUser(user) };
}

/** Returns null if `token` has no unexpired session, or its user is suspended or being erased. */
export async function findCaller(context: Context, token: string): Promise<Caller | null> {
  const { sessions } = context.database;
  const now = context.clock.getTime();
  const [session] = await sessions
    .aggregate<SessionDocument & { users: UserDocument[] }>([
      { $match: { _id: hashToken(token) } },
      { $lookup: { from: 'users', localField: 'userId', foreignField: '_id', as: 'users' } },
    ])
    .toArray();
  if (!session || session.expiresAt <= now) return null;
  const [user] = session.users;
  if (!user || user.isSuspended || user.isErasing) return null;

  const expiresAt = addDays(now, SESSION_LIFETIME_DAYS);
  if (expiresAt.getTime() - session.expiresAt.getTime() > RENEWAL_INTERVAL_MS) {
    await sessions.updateOne({ _id: session._id }, { $set: { expiresAt } });
  }
  return { user, sessionId: session._id };
}

export async function deleteSessions(context: Context, sessionIds: string[]): Promise<void> {
  await context.database.sessions.deleteMany({ _id: { $in: sessionIds } });
  await context.notifier.disconnectSessions(sessionIds);
}
