import path from 'node:path';

import type { ServerSettings } from '../src/context.ts';

export const LOCAL_MONGODB_URL = 'mongodb://127.0.0.1:27017';

/** Settings for the dev entry point and tests. The secrets are public by design. */
export function createDevSettings(mediaDirectory: string): ServerSettings {
  return {
    mediaDirectory,
    legalDirectory: path.join(import.meta.dirname, '../legal'),
    signInCodeSecret: 'dev-sign-in-code-secret',
    paymentCallbackSecret: 'dev-payment-callback-secret',
    supportEmail: 'support@example.com',
    supportPhone: '+1 555 0100',
  };
}
