import type { Context } from '../../context.ts';
import type { Notification } from '../../providers/notifier.ts';

/** Logs a failure instead of throwing: a lost alert must not fail the write that caused it. */
export async function sendNotification(
  context: Context,
  notification: Notification,
): Promise<void> {
  try {
    await context.notifier.notifyUser(notification);
  } catch (error) {
    context.logger.warn({ err: error, eventType: notification.event.type }, 'notifyUser failed');
  }
}
