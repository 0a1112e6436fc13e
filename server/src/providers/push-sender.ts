import type { PushContent } from './notifier.ts';

/** `unregistered` means that the token will never work again. */
export type PushResult = 'sent' | 'unregistered';

export interface PushSender {
  /** May take minutes to settle, so a request never awaits it. */
  sendPush(pushToken: string, content: PushContent): Promise<PushResult>;
}
