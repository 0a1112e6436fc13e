import type { PushContent } from '../src/providers/notifier.ts';
import type { PushResult, PushSender } from '../src/providers/push-sender.ts';

/** Records what it is asked to push. */
export class FakePushSender implements PushSender {
  readonly pushes: (PushContent & { pushToken: string })[] = [];
  readonly unregisteredTokens = new Set<string>();

  async sendPush(pushToken: string, content: PushContent): Promise<PushResult> {
    if (this.unregisteredTokens.has(pushToken)) return 'unregistered';
    this.pushes.push({ pushToken, ...content });
    return 'sent';
  }
}
