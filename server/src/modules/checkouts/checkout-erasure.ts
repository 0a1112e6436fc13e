import type { Context } from '../../context.ts';
import { ERASED_CUSTOMER_DETAILS } from '../orders/order-collection.ts';

/** Also unsets `inputHash`, because it would confirm a guessed address. */
export async function eraseCheckoutDetails(context: Context, customerId: string): Promise<void> {
  await context.database.checkouts.updateMany(
    { customerId },
    { $set: ERASED_CUSTOMER_DETAILS, $unset: { inputHash: true } },
  );
}
