import { z } from 'zod';

import { orderStatusSchema } from './order-status.ts';
import { messageSchema } from './routes/chat.ts';

export const EVENTS_PATH = '/events';

/** Only `unauthenticated` ends the session. After any other code, the client reconnects. */
export const SOCKET_CLOSE_CODES = {
  invalidFrame: 4400,
  unauthenticated: 4401,
  authenticationTimeout: 4408,
  unavailable: 4503,
} as const;

export const clientEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticate'), token: z.string().max(200) }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientEvent = z.infer<typeof clientEventSchema>;

export const serverEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('authenticated') }),
  z.object({ type: z.literal('pong') }),
  /** Events may have been lost; the client refetches what it displays. */
  z.object({ type: z.literal('resync') }),
  z.object({ type: z.literal('chat_message'), channelId: z.string(), message: messageSchema }),
  /** One member advanced their read position. */
  z.object({ type: z.literal('channel_read'), channelId: z.string() }),
  /** Also sent for a new order, with status `paid`. */
  z.object({
    type: z.literal('order_status_changed'),
    orderId: z.string(),
    status: orderStatusSchema,
  }),
  /** The order changed without a new status: a correction, progress update, report or refund. */
  z.object({ type: z.literal('order_updated'), orderId: z.string() }),
  z.object({ type: z.literal('checkout_declined'), checkoutId: z.string() }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
