import { deleteSessions } from './session-service.ts';
import type { Context } from '../../context.ts';

export async function deleteUserSessions(context: Context, userId: string): Promise<void> {
  await deleteSessions(context, await context.database.sessions.distinct('_id', { userId }));
}

export async function eraseSignInRecords(context: Context, email: string): Promise<void> {
  const { signInCodes, signInQuotas } = context.database;
  await Promise.all([
    signInCodes.deleteOne({ _id: email }),
    signInQuotas.deleteOne({ _id: email }),
  ]);
}
