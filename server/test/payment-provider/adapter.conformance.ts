// Not named *.test.ts: `npm test` must never call an operator's processor.
import { pathToFileURL } from 'node:url';

import { testPaymentProvider } from './conformance-suite.ts';

const modulePath = process.env.PAYMENT_PROVIDER_MODULE;
if (!modulePath) throw new Error("Set PAYMENT_PROVIDER_MODULE to the adapter's path");

const adapter = await import(pathToFileURL(modulePath).href);
if (!adapter.conformanceFixtures) throw new Error(`${modulePath} must export conformanceFixtures`);
const provider = await adapter.default();

testPaymentProvider(() => provider, adapter.conformanceFixtures);
