import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Card, CheckoutResult, OrderFields } from '@toile/contract';

import type { PaymentAttempt } from './payment-attempts';
import { usePaymentAttempt } from './use-payment-attempt';
import { useApiClient } from '../../api/api-context';
import { invalidateRoutes } from '../../api/query-cache';
import { RequestError, hasErrorCode, isOutcomeUnknown } from '../../api/request-error';
import { useApiQuery } from '../../api/use-api-query';
import { useDeviceServices } from '../../services/device-services';
import { useToast } from '../../ui';
import { ORDER_DEPENDENT_ROUTES } from '../orders/order-cache';

const DECLINED_ERROR = new RequestError('payment_declined', 'getPaymentOutcome returned declined');

interface PaymentInput {
  fields: OrderFields;
  card: Card;
}

export interface Payment {
  attempt: PaymentAttempt | undefined;
  /** The server's result for `attempt`, whose response never arrived. */
  recoveredResult: CheckoutResult | undefined;
  isResultUnknown: boolean;
  isPending: boolean;
  error: Error | null;
  submitPayment(input: PaymentInput, onResult: (result: CheckoutResult) => void): void;
  clearError(): void;
  /** Call once the customer has seen `recoveredResult`. */
  eraseAttempt(): void;
}

/**
 * Pays for a product at most once. The server accepts one checkout for each `Idempotency-Key`, so
 * the key is kept, even if the order is edited, for as long as a request with it may still arrive.
 */
export function usePayment(productId: string): Payment {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { createUuid } = useDeviceServices();
  const { attempt, saveAttempt } = usePaymentAttempt(productId);
  const eraseAttempt = (): void => void saveAttempt(undefined);
  const mutationKey = ['placeOrder', productId];

  const mutation = useMutation({
    mutationKey,
    mutationFn: sendOrder,
    onError(error) {
      // A removed product takes its screen and the sheets with it.
      if (hasErrorCode(error, 'not_found')) showToast({ message: "You haven't been charged." });
    },
    onSettled: () =>
      void invalidateRoutes(queryClient, [
        ...ORDER_DEPENDENT_ROUTES,
        'listCheckouts',
        'getLastAddress',
      ]),
  });
  const isUnanswered = attempt !== undefined && !mutation.isPending;
  const outcomeQuery = useApiQuery(
    'getPaymentOutcome',
    { params: { idempotencyKey: attempt?.idempotencyKey ?? '' } },
    { enabled: isUnanswered },
  );
  const outcome = outcomeQuery.data;
  const isDeclined = outcome?.status === 'declined';

  async function sendOrder({ fields, card }: PaymentInput): Promise<CheckoutResult> {
    const earlierKey = isDeclined ? undefined : attempt?.idempotencyKey;
    const idempotencyKey = earlierKey ?? createUuid();
    await saveAttempt({ idempotencyKey, fields });
    const result = await apiClient
      .request('placeOrder', { body: { ...fields, card } }, idempotencyKey)
      .catch(async (error: Error) => {
        if (isOutcomeUnknown(error)) throw error;
        // Only a decline is stored under the key; other refusals do not stop an earlier request.
        if (!earlierKey || hasErrorCode(error, 'payment_declined')) eraseAttempt();
        const refetch = invalidateRoutes(queryClient, ['getProduct', 'listMeasurementSets']);
        // The error then appears together with the new total, or with the product's removal.
        if (hasErrorCode(error, 'price_changed', 'not_found')) await refetch;
        throw error;
      });
    eraseAttempt();
    return result;
  }

  const hasResult = outcome?.status === 'approved' || outcome?.status === 'pending';
  const isResponseLost = isOutcomeUnknown(mutation.error);
  return {
    attempt,
    recoveredResult: isUnanswered && hasResult ? outcome : undefined,
    isResultUnknown: isUnanswered && !isDeclined && (isResponseLost || !outcomeQuery.isSuccess),
    isPending: mutation.isPending,
    error: isDeclined && isResponseLost ? DECLINED_ERROR : mutation.error,
    submitPayment(input, onResult) {
      // A second tap can arrive before the button has rendered as pending.
      if (queryClient.isMutating({ mutationKey }) > 0) return;
      mutation.mutate(input, { onSuccess: onResult });
    },
    clearError: mutation.reset,
    eraseAttempt,
  };
}
