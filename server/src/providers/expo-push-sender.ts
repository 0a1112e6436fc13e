import { setTimeout as sleep } from 'node:timers/promises';

import { Expo, type ExpoPushErrorReceipt } from 'expo-server-sdk';

import type { PushContent } from './notifier.ts';
import type { PushResult, PushSender } from './push-sender.ts';

/** Expo's recommended interval between sending a push and reading its receipt. */
const RECEIPT_DELAY_MS = 15 * 60 * 1000;

function interpretFailure({ details }: ExpoPushErrorReceipt): PushResult {
  if (details?.error === 'DeviceNotRegistered') return 'unregistered';
  throw Object.assign(new Error('Expo did not deliver the push'), { code: details?.error });
}

export class ExpoPushSender implements PushSender {
  readonly #expo: Expo;
  readonly #receiptDelayMs: number;

  constructor(accessToken: string, receiptDelayMs = RECEIPT_DELAY_MS) {
    this.#expo = new Expo({ accessToken });
    this.#receiptDelayMs = receiptDelayMs;
  }

  async sendPush(pushToken: string, { title, body, target }: PushContent): Promise<PushResult> {
    const [ticket] = await this.#expo.sendPushNotificationsAsync([
      {
        to: pushToken,
        title,
        body,
        data: target,
        sound: 'default',
        priority: 'high',
        channelId: 'default',
      },
    ]);
    if (!ticket) throw new Error('Expo returned no push ticket');
    if (ticket.status === 'error') return interpretFailure(ticket);

    // Apple and Google report an uninstalled app in the receipt, after Expo has issued the ticket.
    await sleep(this.#receiptDelayMs, undefined, { ref: false });
    const receipts = await this.#expo.getPushNotificationReceiptsAsync([ticket.id]);
    const receipt = receipts[ticket.id];
    return receipt?.status === 'error' ? interpretFailure(receipt) : 'sent';
  }
}
