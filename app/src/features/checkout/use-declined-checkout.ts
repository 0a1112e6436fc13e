import { useQueryClient } from '@tanstack/react-query';
import type { Checkout } from '@toile/contract';
import { useState } from 'react';

import { listCachedItems } from '../../api/query-cache';

/** The declined checkout of this product that Projects listed when the caller mounted. */
export function useDeclinedCheckout(productId: string): Checkout | undefined {
  const queryClient = useQueryClient();
  const [declinedCheckout] = useState(() =>
    listCachedItems(queryClient, ['listCheckouts']).find(
      (checkout) => checkout.productId === productId && checkout.status === 'declined',
    ),
  );
  return declinedCheckout;
}
