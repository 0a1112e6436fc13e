// Not named *.test.ts: `npm test` must never call an operator's processor.
import { pathToFileURL } from 'node:url';

import { testPaymentProvider } from './conformance-suite.ts';
import { loadPaymentProvider } from '../../src/providers/load-payment-provider.ts';

const modulePath = process.env.PAYMENT_PROVIDER_MODULE;
if (!modulePath) throw new Error("Set PAYMENT_PROVIDER_MODULE to the adapter's path");

const { conformanceFixtures } = await import(pathToFileURL(modulePath).href);
if (!conformanceFixtures) throw new Error(`${modulePath} must export conformanceFixtures`);
const provider = await loadPaymentProvider(modulePath);

testPaymentProvider(() => provider, conformanceFixtures);
