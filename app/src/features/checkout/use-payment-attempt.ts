import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  type PaymentAttempt,
  getPaymentAttemptsStorageKey,
  readPaymentAttempts,
} from './payment-attempts';
import { useSession, useSessionStore } from '../session/session-context';

interface StoredPaymentAttempt {
  isLoading: boolean;
  attempt: PaymentAttempt | undefined;
  /** Resolves once the change is in the phone's storage. Undefined erases the attempt. */
  saveAttempt(attempt: PaymentAttempt | undefined): Promise<void>;
}

/** The account's unfinished payment for a product. It survives a restart, until sign-out. */
export function usePaymentAttempt(productId: string): StoredPaymentAttempt {
  const queryClient = useQueryClient();
  const { token, user } = useSession();
  const storage = useSessionStore().createSessionStorage(token);
  const attemptsOptions = queryOptions({
    queryKey: ['paymentAttempts'],
    queryFn: () => readPaymentAttempts(storage, user.id),
    networkMode: 'always',
    staleTime: Infinity,
  });
  const attemptsQuery = useQuery(attemptsOptions);

  async function saveAttempt(attempt: PaymentAttempt | undefined): Promise<void> {
    const attempts = {
      ...queryClient.getQueryData(attemptsOptions.queryKey),
      [productId]: attempt,
    };
    queryClient.setQueryData(attemptsOptions.queryKey, attempts);
    await storage.setItem(getPaymentAttemptsStorageKey(user.id), JSON.stringify(attempts));
  }

  return {
    isLoading: !attemptsQuery.isFetched,
    attempt: attemptsQuery.data?.[productId],
    saveAttempt,
  };
}
