import { z } from 'zod';

import type { RouteTable } from '../route.ts';
import { normalizeTypedNumber } from '../typed-number.ts';
import { userSchema } from './users.ts';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

const signInCodeSchema = z
  .string()
  .overwrite((text) => normalizeTypedNumber(text).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Expected 6 digits');

export const authRoutes = {
  requestSignInCode: {
    method: 'POST',
    path: '/auth/codes',
    summary: 'Emails a sign-in code, whether or not the address has an account.',
    isPublic: true,
    body: z.object({ email: emailSchema }),
  },
  createSession: {
    method: 'POST',
    path: '/auth/sessions',
    summary: 'Exchanges a code for a session token, creating the account on first use.',
    isPublic: true,
    body: z.object({ email: emailSchema, code: signInCodeSchema }),
    response: z.object({ token: z.string(), user: userSchema }),
  },
  deleteSession: {
    method: 'DELETE',
    path: '/auth/sessions/current',
    summary: 'Revokes the token, closes its sockets and removes its push token.',
  },
} as const satisfies RouteTable;
