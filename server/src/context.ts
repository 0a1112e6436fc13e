import type { Logger } from 'pino';

import type { RateLimits } from './http/rate-limits.ts';
import type { Database } from './persistence/database.ts';
import type { Clock } from './providers/clock.ts';
import type { MailSender } from './providers/mail-sender.ts';
import type { Notifier } from './providers/notifier.ts';
import type { PaymentProvider } from './providers/payment-provider.ts';

export interface ServerSettings {
  mediaDirectory: string;
  /** Holds `terms.md` and `privacy.md`. */
  legalDirectory: string;
  /** The HMAC key for stored sign-in codes. */
  signInCodeSecret: string;
  /** The HMAC key shared with the payment provider; null without one. */
  paymentCallbackSecret: string | null;
  supportEmail: string;
  supportPhone: string | null;
  /** The addresses and CIDR ranges whose `X-Forwarded-For` header is used. */
  trustedProxies: string[];
  rateLimits: RateLimits;
  socketTimings: { authenticationTimeoutMs: number; heartbeatIntervalMs: number };
}

/** The dependencies that an entry point constructs. Every service takes it as its first argument. */
export interface Context {
  database: Database;
  clock: Clock;
  logger: Logger;
  mailSender: MailSender;
  notifier: Notifier;
  /** Null if the operator has configured none. */
  paymentProvider: PaymentProvider | null;
  settings: ServerSettings;
}
