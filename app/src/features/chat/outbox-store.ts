import type { Message } from '@toile/contract';
import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { z } from 'zod';

import type { ApiClient } from '../../api/api-client';
import type { KeyValueStorage } from '../../services/device-services';

const storedMessageSchema = z.object({
  clientMessageId: z.string(),
  channelId: z.string(),
  text: z.string(),
  photoUri: z.string().optional(),
  /** Set once the photo is uploaded, so that a retry does not upload it again. */
  imageUrl: z.string().optional(),
  createdAt: z.string(),
});
const storedOutboxSchema = z.object({
  drafts: z.record(z.string(), z.string()),
  messages: z.array(storedMessageSchema),
});

export type UnsentMessage = z.infer<typeof storedMessageSchema> & {
  status: 'sending' | 'failed';
  error?: unknown;
};

interface OutboxOptions {
  userId: string;
  apiClient: ApiClient;
  storage: KeyValueStorage;
  createUuid(): string;
  onSent(message: Message): void;
  onFailed(): void;
}

export function getOutboxStorageKey(userId: string): string {
  return `chat-outbox.${userId}`;
}

/** One account's drafts and unsent messages. Both survive a restart; only the user retries. */
export class OutboxStore {
  drafts: Record<string, string> = {};
  messages: UnsentMessage[] = [];
  /** By `clientMessageId`. Kept apart from `messages` so that a tick re-renders one row. */
  readonly uploadProgress = new Map<string, number>();
  /** Each channel's last send. Sends run in turn so that they arrive in the order written. */
  private readonly lastSends = new Map<string, Promise<void>>();

  constructor(private readonly options: OutboxOptions) {
    makeAutoObservable<this, 'options' | 'lastSends'>(this, {
      options: false,
      lastSends: false,
      drafts: observableRef,
      messages: observableRef,
    });
  }

  /** An unreadable stored outbox counts as empty. */
  async restoreState(): Promise<void> {
    const stored = await this.readStoredState().catch(() => null);
    if (!stored) return;
    const failedMessages = stored.messages.map((item) => ({ ...item, status: 'failed' }) as const);
    runInAction(() => {
      this.drafts = stored.drafts;
      this.messages = failedMessages;
    });
  }

  setDraft(channelId: string, text: string): void {
    const entries = Object.entries({ ...this.drafts, [channelId]: text });
    this.drafts = Object.fromEntries(entries.filter(([, draft]) => draft !== ''));
    this.saveState();
  }

  /** Resolves once the message has been sent or has failed. */
  sendMessage(channelId: string, content: { text: string; photoUri?: string }): Promise<void> {
    const clientMessageId = this.options.createUuid();
    const createdAt = new Date().toISOString();
    this.messages = [
      ...this.messages,
      { ...content, clientMessageId, channelId, createdAt, status: 'sending' },
    ];
    this.saveState();
    return this.enqueueSend(channelId, clientMessageId);
  }

  /** Repeats the `clientMessageId`, so the server stores the message at most once. */
  retryMessage({ channelId, clientMessageId }: UnsentMessage): Promise<void> {
    this.uploadProgress.delete(clientMessageId);
    this.updateMessage(clientMessageId, { status: 'sending' });
    return this.enqueueSend(channelId, clientMessageId);
  }

  removeMessages(removedMessages: { clientMessageId: string }[]): void {
    const removedIds = new Set(removedMessages.map(({ clientMessageId }) => clientMessageId));
    const messages = this.messages.filter((item) => !removedIds.has(item.clientMessageId));
    if (messages.length === this.messages.length) return;
    this.messages = messages;
    this.saveState();
  }

  private enqueueSend(channelId: string, clientMessageId: string): Promise<void> {
    const previousSend = this.lastSends.get(channelId) ?? Promise.resolve();
    const send = previousSend
      .then(() => this.transmitMessage(clientMessageId))
      .catch((error: unknown) => {
        this.updateMessage(clientMessageId, { status: 'failed', error });
        this.options.onFailed();
      });
    this.lastSends.set(channelId, send);
    return send;
  }

  private async transmitMessage(clientMessageId: string): Promise<void> {
    const message = this.messages.find((item) => item.clientMessageId === clientMessageId);
    if (!message) return;
    const imageUrl = message.imageUrl ?? (await this.uploadPhoto(message));
    const sentMessage = await this.options.apiClient.request('sendMessage', {
      params: { id: message.channelId },
      body: { clientMessageId, text: message.text, imageUrl },
    });
    this.options.onSent(sentMessage);
    this.removeMessages([sentMessage]);
  }

  private async uploadPhoto(message: UnsentMessage): Promise<string | undefined> {
    const { clientMessageId, photoUri } = message;
    if (!photoUri) return undefined;
    const { url } = await this.options.apiClient.uploadPhoto(photoUri, 'chat', (fraction) =>
      runInAction(() => this.uploadProgress.set(clientMessageId, fraction)),
    );
    this.updateMessage(clientMessageId, { imageUrl: url });
    this.saveState();
    return url;
  }

  private updateMessage(clientMessageId: string, changes: Partial<UnsentMessage>): void {
    this.messages = this.messages.map((item) =>
      item.clientMessageId === clientMessageId ? { ...item, ...changes } : item,
    );
  }

  private saveState(): void {
    const { storage, userId } = this.options;
    const state = storedOutboxSchema.parse({ drafts: this.drafts, messages: this.messages });
    void storage.setItem(getOutboxStorageKey(userId), JSON.stringify(state));
  }

  private async readStoredState(): Promise<z.infer<typeof storedOutboxSchema> | null> {
    const json = await this.options.storage.getItem(getOutboxStorageKey(this.options.userId));
    return json === null ? null : storedOutboxSchema.parse(JSON.parse(json));
  }
}
