import type { Notification, Notifier } from '../src/providers/notifier.ts';

/** Records what it is asked to deliver. */
export class FakeNotifier implements Notifier {
  /** Set to false to make `notifyUser` reject. */
  isAvailable = true;
  readonly notifications: Notification[] = [];
  readonly disconnectedSessionIds: string[] = [];

  async notifyUser(notification: Notification): Promise<void> {
    if (!this.isAvailable) throw new Error('FakeNotifier is unavailable');
    this.notifications.push(notification);
  }

  async disconnectSessions(sessionIds: string[]): Promise<void> {
    this.disconnectedSessionIds.push(...sessionIds);
  }
}
