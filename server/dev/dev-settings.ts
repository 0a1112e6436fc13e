import {
  DEFAULT_LEGAL_DIRECTORY,
  SOCKET_TIMINGS,
  accountRateLimitSchema,
  getAccountRateLimits,
} from '../src/config.ts';
import type { ServerSettings } from '../src/context.ts';

/** Settings for the dev entry point and tests. The secrets are public by design. */
export function createDevSettings(mediaDirectory: string): ServerSettings {
  return {
    mediaDirectory,
    legalDirectory: DEFAULT_LEGAL_DIRECTORY,
    signInCodeSecret: 'dev-sign-in-code-secret',
    paymentCallbackSecret: 'dev-payment-callback-secret',
    supportEmail: 'support@example.com',
    supportPhone: '+1 555 0100',
    trustedProxies: [],
    rateLimits: {
      perAddress: null,
      perAccount: getAccountRateLimits(accountRateLimitSchema.parse(process.env)),
    },
    socketTimings: SOCKET_TIMINGS,
  };
}
