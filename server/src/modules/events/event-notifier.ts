import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import type { EventDocument, EventPayload } from './event-collection.ts';
import { publishEvents } from './event-log.ts';
import type { Context } from '../../context.ts';
import { createId } from '../../persistence/ids.ts';
import type { Notification, Notifier, PushContent } from '../../providers/notifier.ts';
import type { PushSender } from '../../providers/push-sender.ts';
import { deletePushToken, listPushTokens } from '../auth/push-token-service.ts';

type NotifierContext = Pick<Context, 'database' | 'clock' | 'logger'>;

/** Reaches the sockets of every process through the `events` collection, and devices by push. */
export class EventNotifier implements Notifier {
  readonly #context: NotifierContext;
  readonly #pushSender: PushSender | null;
  readonly #pendingEvents: EventDocument[] = [];
  #pendingInsert: Promise<void> | null = null;

  /** `pushSender` is null if the operator has not configured push. */
  constructor(context: NotifierContext, pushSender: PushSender | null) {
    this.#context = context;
    this.#pushSender = pushSender;
  }

  async notifyUser({ userId, event, push }: Notification): Promise<void> {
    if (push && this.#pushSender) {
      // Not awaited: a slow push service must not delay the write that caused the notification.
      this.#pushToDevices(this.#pushSender, userId, push).catch((error: unknown) =>
        this.#context.logger.warn({ err: error }, 'sendPush failed'),
      );
    }
    await this.#publishEvent(
      event.type === 'chat_message'
        ? { kind: 'message', userId, messageId: event.message.id }
        : { kind: 'event', userId, event },
    );
  }

  async disconnectSessions(sessionIds: string[]): Promise<void> {
    await this.#publishEvent({ kind: 'disconnect', sessionIds });
  }

  /** The events of one event loop turn, such as a message's two, share an insert and a read. */
  #publishEvent(payload: EventPayload): Promise<void> {
    this.#pendingEvents.push({ _id: createId(), ...payload });
    this.#pendingInsert ??= waitForNextTurn().then(() => {
      this.#pendingInsert = null;
      return publishEvents(this.#context.database, this.#pendingEvents.splice(0));
    });
    return this.#pendingInsert;
  }

  async #pushToDevices(pushSender: PushSender, userId: string, push: PushContent): Promise<void> {
    const pushTokens = await listPushTokens(this.#context, userId);
    await Promise.all(
      pushTokens.map(async (pushToken) => {
        const result = await pushSender.sendPush(pushToken, push);
        if (result === 'unregistered') await deletePushToken(this.#context, pushToken);
      }),
    );
  }
}
