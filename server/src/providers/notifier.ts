import type { PushTarget, ServerEvent } from '@toile/contract';

export interface PushContent {
  title: string;
  /** Names the sender or the order, never a message's text. */
  body: string;
  target: PushTarget;
}

export interface Notification {
  userId: string;
  event: ServerEvent;
  /** Also sent to the user's registered devices, if present. */
  push?: PushContent;
}

export interface Notifier {
  notifyUser(notification: Notification): Promise<void>;
  /** Closes the sockets that authenticated with these sessions, on every process. */
  disconnectSessions(sessionIds: string[]): Promise<void>;
}
