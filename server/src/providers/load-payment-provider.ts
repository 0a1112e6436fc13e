import { pathToFileURL } from 'node:url';

import type { PaymentProvider } from './payment-provider.ts';

const METHOD_NAMES: (keyof PaymentProvider)[] = [
  'createPayment',
  'confirmPayment',
  'getPayment',
  'refundPayment',
  'createPayoutAccount',
  'createPayout',
  'getPayout',
];

/** `modulePath` is a file whose default export is a function that returns a `PaymentProvider`. */
export async function loadPaymentProvider(modulePath: string): Promise<PaymentProvider> {
  try {
    const { default: createProvider } = await import(pathToFileURL(modulePath).href);
    if (typeof createProvider !== 'function') {
      throw new Error('Expected a function as the default export');
    }
    const provider = await createProvider();
    const missingNames = METHOD_NAMES.filter((name) => typeof provider?.[name] !== 'function');
    if (missingNames.length > 0) throw new Error(`The provider lacks ${missingNames.join(', ')}`);
    return provider;
  } catch (error) {
    throw new Error(`PAYMENT_PROVIDER_MODULE: ${(error as Error).message}`, { cause: error });
  }
}
