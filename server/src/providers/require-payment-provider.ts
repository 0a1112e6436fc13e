import type { PaymentProvider } from './payment-provider.ts';
import { ApiError } from '../api-error.ts';
import type { Context } from '../context.ts';

/** A request makes at most two provider calls, and the app waits 10 seconds for its response. */
const PROVIDER_TIMEOUT_MS = 4000;

function guardMethod<Input, Result>(
  context: Context,
  methodName: keyof PaymentProvider,
  callMethod: (input: Input) => Promise<Result>,
): (input: Input) => Promise<Result> {
  return async (input) => {
    const timeout = Promise.withResolvers<never>();
    const timer = setTimeout(() => {
      timeout.reject(new DOMException(`${methodName} timed out`, 'TimeoutError'));
    }, PROVIDER_TIMEOUT_MS);
    try {
      return await Promise.race([callMethod(input), timeout.promise]);
    } catch (error) {
      // Only the name is kept: the message and properties may contain card or account numbers.
      const errorName = error instanceof Error ? error.name : typeof error;
      context.logger.warn({ methodName, errorName }, 'Payment provider call failed');
      throw new ApiError('payments_unavailable', `PaymentProvider.${methodName} gave no result`);
    } finally {
      clearTimeout(timer);
    }
  };
}

/** The configured provider. Each method rejects with `payments_unavailable` on failure or timeout. */
export function requirePaymentProvider(context: Context): PaymentProvider {
  const provider = context.paymentProvider;
  if (provider === null) {
    throw new ApiError('payments_unavailable', 'No payment provider is configured');
  }
  return {
    createPayment: guardMethod(context, 'createPayment', provider.createPayment.bind(provider)),
    confirmPayment: guardMethod(context, 'confirmPayment', provider.confirmPayment.bind(provider)),
    getPayment: guardMethod(context, 'getPayment', provider.getPayment.bind(provider)),
    refundPayment: guardMethod(context, 'refundPayment', provider.refundPayment.bind(provider)),
    createPayoutAccount: guardMethod(
      context,
      'createPayoutAccount',
      provider.createPayoutAccount.bind(provider),
    ),
    createPayout: guardMethod(context, 'createPayout', provider.createPayout.bind(provider)),
    getPayout: guardMethod(context, 'getPayout', provider.getPayout.bind(provider)),
  };
}

/** A `catch` handler for work that a job retries: returns null for a provider failure. */
export function ignoreProviderFailure(error: unknown): null {
  if (error instanceof ApiError && error.code === 'payments_unavailable') return null;
  throw error;
}
