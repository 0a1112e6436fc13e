import path from 'node:path';

import { z } from 'zod';

import type { ServerSettings } from './context.ts';
import type { RateLimits } from './http/rate-limits.ts';

export const DEFAULT_LEGAL_DIRECTORY = path.join(import.meta.dirname, '../legal');
export const SOCKET_TIMINGS = { authenticationTimeoutMs: 10_000, heartbeatIntervalMs: 30_000 };

const secretSchema = z.string().min(32, 'Expected at least 32 characters');
const portSchema = z.coerce.number().int().min(0).max(65_535);
const rateSchema = z.coerce.number().int().min(1);
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'Expected comma-separated IP addresses or CIDR ranges',
});

export const accountRateLimitSchema = z.object({
  RATE_LIMIT_UPLOADS: rateSchema.default(120),
  RATE_LIMIT_CHECKOUTS: rateSchema.default(30),
  RATE_LIMIT_MESSAGES: rateSchema.default(240),
  RATE_LIMIT_WRITES: rateSchema.default(600),
});

export const configSchema = z.object({
  MONGODB_URL: z
    .string()
    .regex(/^mongodb(\+srv)?:\/\/[^/]+\/[^/?]+/, 'Expected a MongoDB URL with a database name'),
  MEDIA_DIRECTORY: z.string(),
  SIGN_IN_CODE_SECRET: secretSchema,
  SMTP_HOST: z.string(),
  SMTP_PORT: portSchema.default(587),
  SMTP_USER: z.string().optional(),
  SMTP_PASSWORD: z.string().optional(),
  MAIL_FROM: z.string().includes('@', { error: 'Expected an email address' }),
  SUPPORT_EMAIL: z.email(),
  SUPPORT_PHONE: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxySchema))
    .default([]),
  LEGAL_DIRECTORY: z.string().default(DEFAULT_LEGAL_DIRECTORY),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  PAYMENT_PROVIDER_MODULE: z.string().optional(),
  PAYMENT_CALLBACK_SECRET: secretSchema.optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  RATE_LIMIT_ADDRESS_REQUESTS: rateSchema.default(3000),
  RATE_LIMIT_ADDRESS_SIGN_INS: rateSchema.default(30),
  ...accountRateLimitSchema.shape,
});
export type Config = z.infer<typeof configSchema>;

/** Setting the first variable of a pair makes the second required. */
const DEPENDENT_VARIABLES = [
  ['SMTP_USER', 'SMTP_PASSWORD'],
  ['SMTP_PASSWORD', 'SMTP_USER'],
  ['PAYMENT_PROVIDER_MODULE', 'PAYMENT_CALLBACK_SECRET'],
] as const;

/** Treats an empty variable as unset. The error names every problem and quotes no value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables);
  const problems = [
    ...(result.error?.issues ?? []).map((issue) => {
      const name = String(issue.path[0]);
      return `${name}: ${name in variables ? issue.message : 'Required'}`;
    }),
    ...DEPENDENT_VARIABLES.filter(([name, other]) => variables[name] && !variables[other]).map(
      ([name, other]) => `${other}: Required when ${name} is set`,
    ),
  ];
  if (result.success && problems.length === 0) return result.data;
  throw new Error(['Invalid configuration. See .env.example.', ...problems].join('\n  '));
}

export function getAccountRateLimits(
  config: z.infer<typeof accountRateLimitSchema>,
): RateLimits['perAccount'] {
  return {
    uploads: config.RATE_LIMIT_UPLOADS,
    checkouts: config.RATE_LIMIT_CHECKOUTS,
    messages: config.RATE_LIMIT_MESSAGES,
    writes: config.RATE_LIMIT_WRITES,
  };
}

export function createSettings(config: Config): ServerSettings {
  return {
    mediaDirectory: config.MEDIA_DIRECTORY,
    legalDirectory: config.LEGAL_DIRECTORY,
    signInCodeSecret: config.SIGN_IN_CODE_SECRET,
    paymentCallbackSecret: config.PAYMENT_CALLBACK_SECRET ?? null,
    supportEmail: config.SUPPORT_EMAIL,
    supportPhone: config.SUPPORT_PHONE ?? null,
    trustedProxies: config.TRUSTED_PROXIES,
    rateLimits: {
      perAddress: {
        requests: config.RATE_LIMIT_ADDRESS_REQUESTS,
        signIns: config.RATE_LIMIT_ADDRESS_SIGN_INS,
      },
      perAccount: getAccountRateLimits(config),
    },
    socketTimings: SOCKET_TIMINGS,
  };
}
