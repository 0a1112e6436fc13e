import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Card, CheckoutResult, OrderFields } from '@toile/contract';

import { useApiClient } from '../../api/api-context';
import { invalidateRoutes } from '../../api/query-cache';
import { hasErrorCode, isOutcomeUnknown } from '../../api/request-error';
import { useDeviceServices } from '../../services/device-services';
import { useToast } from '../../ui';
import { ORDER_DEPENDENT_ROUTES } from '../orders/order-cache';

/** A submitted order without a definite result. It never holds the card. */
interface PaymentAttempt {
  idempotencyKey: string;
  fields: OrderFields;
}

interface PaymentInput {
  fields: OrderFields;
  card: Card;
}

export interface Payment {
  /** While defined, every payment of the product sends these fields instead of its own. */
  submittedFields: OrderFields | undefined;
  isPending: boolean;
  error: Error | null;
  submitPayment(input: PaymentInput, onResult: (result: CheckoutResult) => void): void;
  clearError(): void;
}

/** Whether `error` rules out a charge by this request and by any earlier one with its key. */
function isDefiniteFailure(error: Error, isRetry: boolean): boolean {
  // These can be returned without the stored result of an earlier request.
  const isRefusedEarly = hasErrorCode(
    error,
    'rate_limited',
    'account_suspended',
    'payments_unavailable',
  );
  return !isOutcomeUnknown(error) && !(isRetry && isRefusedEarly);
}

/**
 * Pays for a product at most once. The attempt is kept in the account's persisted query cache, so it
 * outlives the sheet, the screen and a restart, and is erased at sign-out.
 */
export function usePayment(productId: string): Payment {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { createUuid } = useDeviceServices();
  const queryKey = ['paymentAttempt', productId];
  const { data: attempt } = useQuery<PaymentAttempt | null>({ queryKey, queryFn: skipToken });

  async function sendOrder({ fields, card }: PaymentInput): Promise<CheckoutResult> {
    const earlierAttempt = queryClient.getQueryData<PaymentAttempt | null>(queryKey);
    const currentAttempt = earlierAttempt ?? { idempotencyKey: createUuid(), fields };
    queryClient.setQueryData(queryKey, currentAttempt);
    const body = { ...currentAttempt.fields, card };
    return apiClient
      .request('placeOrder', { body }, currentAttempt.idempotencyKey)
      .catch(async (error: Error) => {
        if (!isDefiniteFailure(error, Boolean(earlierAttempt))) throw error;
        queryClient.setQueryData(queryKey, null);
        const refetch = invalidateRoutes(queryClient, ['getProduct', 'listMeasurementSets']);
        // The error then appears together with the new total, or with the product's removal.
        if (hasErrorCode(error, 'price_changed', 'not_found')) await refetch;
        throw error;
      });
  }

  const mutation = useMutation({
    mutationKey: queryKey,
    mutationFn: sendOrder,
    onSuccess: () => void queryClient.setQueryData(queryKey, null),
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

  return {
    submittedFields: attempt?.fields,
    isPending: mutation.isPending,
    error: mutation.error,
    submitPayment(input, onResult) {
      // A second tap can arrive before the button has rendered as pending.
      if (queryClient.isMutating({ mutationKey: queryKey }) > 0) return;
      mutation.mutate(input, { onSuccess: onResult });
    },
    clearError: mutation.reset,
  };
}
