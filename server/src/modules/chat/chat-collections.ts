import type { Image, Role } from '@toile/contract';
import type { IndexDescription } from 'mongodb';

export interface ChannelDocument {
  _id: string;
  customerId: string;
  storeId: string;
  /** The store's owner. */
  designerId: string;
  originPostId: string | null;
  /** The members whose inbox lists the channel. The first message adds the designer. */
  listedUserIds: string[];
  readPositions: Record<Role, { sequenceNumber: number; readAt: Date | null }>;
  lastActivityAt: Date;
  createdAt: Date;
}

export const channelIndexes: IndexDescription[] = [
  { key: { customerId: 1, storeId: 1 }, unique: true },
  { key: { customerId: 1, lastActivityAt: -1, _id: -1 } },
  { key: { designerId: 1, lastActivityAt: -1, _id: -1 } },
  { key: { listedUserIds: 1, lastActivityAt: -1, _id: -1 } },
];

export interface MessageDocument {
  _id: string;
  channelId: string;
  senderId: string;
  recipientId: string;
  recipientRole: Role;
  clientMessageId: string;
  /** Contiguous from 1 within the channel. */
  sequenceNumber: number;
  text: string;
  image: Image | null;
  isErased: boolean;
  /** Inserted with the message, so that no crash can leave an unread count wrong. */
  isUnread: boolean;
  createdAt: Date;
}

export const messageIndexes: IndexDescription[] = [
  { key: { channelId: 1, sequenceNumber: 1 }, unique: true },
  { key: { channelId: 1, clientMessageId: 1 }, unique: true },
  {
    key: { recipientId: 1, channelId: 1, sequenceNumber: 1, recipientRole: 1 },
    partialFilterExpression: { isUnread: true },
  },
];
