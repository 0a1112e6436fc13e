import type { Context } from '../../context.ts';

/** A store's name is often its owner's, so orders and channels show this instead. */
const CLOSED_STORE_NAME = 'Closed store';

export async function closeStore(context: Context, storeId: string): Promise<void> {
  await context.database.stores.updateOne(
    { _id: storeId },
    {
      $set: {
        status: 'closed',
        name: CLOSED_STORE_NAME,
        bio: '',
        bannerUrl: null,
        bannerThumbhash: null,
        deliveryArea: '',
        payoutAccountRef: null,
        payoutAccountLast4: null,
        searchTokens: [],
      },
      $unset: { inputHash: true },
    },
  );
}
