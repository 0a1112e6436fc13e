import { ApiError } from '../api-error.ts';
import type { Context } from '../context.ts';
import type { PaymentProvider } from './payment-provider.ts';

export function requirePaymentProvider(context: Context): PaymentProvider {
  if (context.paymentProvider === null) {
    throw new ApiError('payments_unavailable', 'No payment provider is configured');
  }
  return context.paymentProvider;
}
