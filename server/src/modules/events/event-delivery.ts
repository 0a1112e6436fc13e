import { setTimeout as sleep } from 'node:timers/promises';

import type { EventDocument } from './event-collection.ts';
import { tailEvents } from './event-log.ts';
import type { SocketRegistry } from './socket-registry.ts';
import type { Context } from '../../context.ts';
import { indexById } from '../../persistence/ids.ts';
import { presentMessage } from '../chat/chat-presenter.ts';

const REOPEN_DELAY_MS = 500;

/** Covers the sessions that end without a delivered event: by expiry, or during an outage. */
export async function closeEndedSessions(
  context: Context,
  registry: SocketRegistry,
  sessionIds = registry.listSessionIds(),
): Promise<void> {
  if (sessionIds.length === 0) return;
  const filter = { _id: { $in: sessionIds }, expiresAt: { $gt: context.clock.getTime() } };
  const activeIds = new Set(await context.database.sessions.distinct('_id', filter));
  registry.closeSessions(sessionIds.filter((sessionId) => !activeIds.has(sessionId)));
}

async function deliverBatch(
  context: Context,
  registry: SocketRegistry,
  documents: EventDocument[],
): Promise<void> {
  const messageIds = documents.flatMap((document) =>
    document.kind === 'message' && registry.hasUser(document.userId) ? document.messageId : [],
  );
  const messagesById = indexById(
    messageIds.length === 0
      ? []
      : await context.database.messages.find({ _id: { $in: messageIds } }).toArray(),
  );

  for (const document of documents) {
    if (document.kind === 'disconnect') registry.closeSessions(document.sessionIds);
    if (document.kind === 'event') registry.sendToUser(document.userId, document.event);
    if (document.kind !== 'message') continue;
    const message = messagesById.get(document.messageId);
    if (!message) continue;
    registry.sendToUser(document.userId, {
      type: 'chat_message',
      channelId: message.channelId,
      message: presentMessage(message),
    });
  }
}

/** Delivers published events to `registry` until `signal` aborts, reopening a lost cursor. */
export async function deliverEvents(
  context: Context,
  registry: SocketRegistry,
  { signal, onOpen }: { signal: AbortSignal; onOpen: () => void },
): Promise<void> {
  while (!signal.aborted) {
    try {
      let isOpen = false;
      for await (const documents of tailEvents(context.database, signal)) {
        if (!isOpen) {
          await closeEndedSessions(context, registry);
          registry.sendToAll({ type: 'resync' });
          isOpen = true;
          onOpen();
        }
        await deliverBatch(context, registry, documents);
      }
    } catch (error) {
      if (!signal.aborted) context.logger.warn({ err: error }, 'The events cursor was lost');
    }
    // `sleep` rejects on abort, which the loop condition handles.
    await sleep(REOPEN_DELAY_MS, undefined, { signal }).catch(() => undefined);
  }
}
