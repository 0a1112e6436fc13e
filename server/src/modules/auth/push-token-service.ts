import type { Context } from '../../context.ts';

type SessionContext = Pick<Context, 'database' | 'clock'>;

/** A token identifies a device, so it leaves any other session that had registered it. */
export async function registerPushToken(
  { database }: SessionContext,
  sessionId: string,
  pushToken: string,
): Promise<void> {
  // In this order, concurrent registrations cannot leave the token on two accounts.
  await database.sessions.updateOne({ _id: sessionId }, { $set: { pushToken } });
  await database.sessions.updateMany(
    { pushToken, _id: { $ne: sessionId } },
    { $unset: { pushToken: true } },
  );
}

export async function unregisterPushToken(
  { database }: SessionContext,
  sessionId: string,
): Promise<void> {
  await database.sessions.updateOne({ _id: sessionId }, { $unset: { pushToken: true } });
}

export async function deletePushToken(
  { database }: SessionContext,
  pushToken: string,
): Promise<void> {
  await database.sessions.updateMany({ pushToken }, { $unset: { pushToken: true } });
}

export async function listPushTokens(
  { database, clock }: SessionContext,
  userId: string,
): Promise<string[]> {
  const sessions = await database.sessions
    .find({ userId, expiresAt: { $gt: clock.getTime() } })
    .toArray();
  return sessions.flatMap(({ pushToken }) => pushToken ?? []);
}
