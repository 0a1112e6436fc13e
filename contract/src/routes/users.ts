import { z } from 'zod';

import { LIMITS } from '../limits.ts';
import { roleSchema } from '../order-status.ts';
import type { RouteTable } from '../route.ts';
import {
  createNameSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  mediaUrlSchema,
  pageQuerySchema,
  timestampSchema,
} from '../schemas.ts';

export const userSummarySchema = z.object({
  id: z.string(),
  /** Empty until the user completes Profile setup. */
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type UserSummary = z.infer<typeof userSummarySchema>;

export const userSchema = userSummarySchema.extend({
  authId: z.string(),
  email: z.string(),
  mode: roleSchema,
  storeId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileSchema = userSummarySchema.extend({
  storeId: z.string().nullable(),
  isWishlistPublic: z.boolean(),
  /** Whether the caller has blocked this user. */
  isBlocked: z.boolean(),
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const accountSummarySchema = z.object({
  measurementSetCount: z.number(),
  savedPostCount: z.number(),
  savedProductCount: z.number(),
  reviewCount: z.number(),
  isWishlistPublic: z.boolean(),
});
export type AccountSummary = z.infer<typeof accountSummarySchema>;

export const displayNameSchema = createNameSchema(1, LIMITS.displayNameLength);

const updateUserBodySchema = z
  .object({
    displayName: displayNameSchema,
    avatarUrl: mediaUrlSchema.nullable(),
    mode: roleSchema,
  })
  .partial();
export type UpdateUserBody = z.infer<typeof updateUserBodySchema>;

const blockedUserParamsSchema = z.object({ userId: idSchema });

export const userRoutes = {
  getCurrentUser: {
    method: 'GET',
    path: '/me',
    summary: 'Returns the caller.',
    response: userSchema,
  },
  updateCurrentUser: {
    method: 'PATCH',
    path: '/me',
    summary: "Changes the caller's name, avatar or mode.",
    body: updateUserBodySchema,
    response: userSchema,
  },
  getAccountSummary: {
    method: 'GET',
    path: '/me/summary',
    summary: 'Returns the counts shown in the Account menu.',
    response: accountSummarySchema,
  },
  getProfile: {
    method: 'GET',
    path: '/users/:id',
    summary: "Returns a user's public profile.",
    params: idParamsSchema,
    response: profileSchema,
  },
  listBlockedUsers: {
    method: 'GET',
    path: '/blocked-users',
    summary: 'Lists the users that the caller has blocked.',
    query: pageQuerySchema,
    response: createPageSchema(userSummarySchema.extend({ storeName: z.string().nullable() })),
  },
  blockUser: {
    method: 'PUT',
    path: '/blocked-users/:userId',
    summary: 'Blocks a user.',
    params: blockedUserParamsSchema,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/blocked-users/:userId',
    summary: 'Unblocks a user.',
    params: blockedUserParamsSchema,
  },
} as const satisfies RouteTable;
