import { roleSchema } from '@toile/contract';
import { z } from 'zod';

/**
 * The fields of `User` that the app needs before its first request. This schema also reads what
 * earlier releases stored, so it is independent of `userSchema`, and a new field needs a default.
 */
export const sessionUserSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  mode: roleSchema,
  storeId: z.string().nullable(),
});
export type SessionUser = z.infer<typeof sessionUserSchema>;
