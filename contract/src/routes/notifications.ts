import { z } from 'zod';

import { roleSchema } from '../order-status.ts';
import type { RouteTable } from '../route.ts';

const roleBadgesSchema = z.object({ unreadMessageCount: z.number(), unseenOrderCount: z.number() });
export type RoleBadges = z.infer<typeof roleBadgesSchema>;

export const badgesSchema = z.object({
  // `unseenReplyCount` covers the whole account, but clients expect only roles at the top level.
  customer: roleBadgesSchema.extend({ unseenReplyCount: z.number() }),
  designer: roleBadgesSchema,
});
export type Badges = z.infer<typeof badgesSchema>;

/** The data of a push notification: the screen that a tap opens, and in which mode. */
export const pushTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('channel'), role: roleSchema, channelId: z.string() }),
  z.object({ type: z.literal('order'), role: roleSchema, orderId: z.string() }),
]);
export type PushTarget = z.infer<typeof pushTargetSchema>;

export const notificationRoutes = {
  getBadges: {
    method: 'GET',
    path: '/badges',
    summary:
      "Counts the caller's unread messages and unseen orders by mode, and unseen ticket replies.",
    response: badgesSchema,
  },
  registerPushToken: {
    method: 'PUT',
    path: '/push-token',
    summary: "Registers the device's Expo push token for the current session.",
    body: z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[^\]]{1,200}\]$/) }),
  },
  unregisterPushToken: {
    method: 'DELETE',
    path: '/push-token',
    summary: "Removes the current session's push token.",
  },
} as const satisfies RouteTable;
