import type { Image } from '@toile/contract';
import type { IndexDescription } from 'mongodb';

export interface ChannelDocument {
  _id: string;
  customerId: string;
  storeId: string;
  /** The store's owner. */
  designerId: string;
  originPostId: string | null;
  createdAt: Date;
}

export const channelIndexes: IndexDescription[] = [
  { key: { customerId: 1, storeId: 1 }, unique: true },
];

export interface MessageDocument {
  _id: string;
  channelId: string;
  senderId: string;
  clientMessageId: string;
  /** Contiguous from 1 within the channel. */
  sequenceNumber: number;
  text: string;
  image: Image | null;
  isErased: boolean;
  createdAt: Date;
}

export const messageIndexes: IndexDescription[] = [
  { key: { channelId: 1, sequenceNumber: 1 }, unique: true },
  { key: { channelId: 1, clientMessageId: 1 }, unique: true },
];
