import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { roleSchema } from '../order-status.ts';
import type { RouteTable } from '../route.ts';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  imageSchema,
  mediaUrlSchema,
  pageQuerySchema,
  timestampSchema,
} from '../schemas.ts';
import { storeSummarySchema } from './stores.ts';
import { userSummarySchema } from './users.ts';

export const messageSchema = z.object({
  id: z.string(),
  channelId: z.string(),
  senderId: z.string(),
  clientMessageId: z.string(),
  sequenceNumber: z.number(),
  text: z.string(),
  image: imageSchema.nullable(),
  /** Whether the content was erased with its sender's account. */
  isErased: z.boolean(),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const channelSchema = z.object({
  id: z.string(),
  customerId: z.string(),
  storeId: z.string(),
  originPostId: z.string().nullable(),
  /** The caller's role in the channel. */
  role: roleSchema,
  customer: userSummarySchema,
  store: storeSummarySchema,
  /** Null if there is no origin post, or it is no longer visible. */
  originPost: z.object({ id: z.string(), caption: z.string(), image: imageSchema }).nullable(),
  lastMessage: messageSchema.nullable(),
  unreadCount: z.number(),
  /** How far the other member has read. */
  peerReadSequenceNumber: z.number(),
  peerReadAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Channel = z.infer<typeof channelSchema>;

export const channelDetailSchema = channelSchema.extend({
  /** False if a block, or a deleted or suspended account, prevents sending. */
  canSend: z.boolean(),
  /** Whether the caller has blocked the other member. */
  isBlocked: z.boolean(),
});
export type ChannelDetail = z.infer<typeof channelDetailSchema>;

const openChannelBodySchema = z.object({
  storeId: idSchema,
  originPostId: idSchema.optional(),
  /** Sent by the store's owner to open the channel with a customer who has ordered. */
  customerId: idSchema.optional(),
});
export type OpenChannelBody = z.infer<typeof openChannelBodySchema>;

const messageFieldsSchema = z
  .object({
    clientMessageId: z.guid(),
    text: createTextSchema(0, LIMITS.messageTextLength).default(''),
    imageUrl: mediaUrlSchema.optional(),
  })
  .refine(({ text, imageUrl }) => text !== '' || imageUrl !== undefined, {
    path: ['text'],
    message: 'Expected text or imageUrl',
  });
export type MessageFields = z.infer<typeof messageFieldsSchema>;

const sequenceNumberQuerySchema = z.coerce.number<number>().int().min(0);

const messageListQuerySchema = pageQuerySchema.extend({
  afterSequenceNumber: sequenceNumberQuerySchema.optional(),
  beforeSequenceNumber: sequenceNumberQuerySchema.optional(),
});
export type MessageListQuery = z.infer<typeof messageListQuerySchema>;

export const chatRoutes = {
  listChannels: {
    method: 'GET',
    path: '/channels',
    summary: "Lists the caller's channels by latest activity; without `role`, in both roles.",
    query: pageQuerySchema.extend({ role: roleSchema.optional() }),
    response: createPageSchema(channelSchema),
  },
  openChannel: {
    method: 'POST',
    path: '/channels',
    summary: 'Returns the channel of a customer and a store, creating it on first use.',
    body: openChannelBodySchema,
    response: channelDetailSchema,
  },
  getChannel: {
    method: 'GET',
    path: '/channels/:id',
    summary: 'Returns a channel to one of its two members.',
    params: idParamsSchema,
    response: channelDetailSchema,
  },
  listMessages: {
    method: 'GET',
    path: '/channels/:id/messages',
    summary:
      'Lists messages, oldest first within a page. Pages run forward from `afterSequenceNumber` (default 0), or backward from `beforeSequenceNumber`.',
    params: idParamsSchema,
    query: messageListQuerySchema,
    response: createPageSchema(messageSchema),
  },
  sendMessage: {
    method: 'POST',
    path: '/channels/:id/messages',
    summary: 'Sends a message. Repeating a `clientMessageId` returns the stored message.',
    params: idParamsSchema,
    body: messageFieldsSchema,
    response: messageSchema,
  },
  markChannelRead: {
    method: 'PUT',
    path: '/channels/:id/read',
    summary: "Advances the caller's read position.",
    params: idParamsSchema,
    body: z.object({ sequenceNumber: z.int().min(0) }),
  },
} as const satisfies RouteTable;
