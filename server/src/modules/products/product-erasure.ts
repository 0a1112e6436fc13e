import type { Context } from '../../context.ts';

/** The documents stay, inactive, like those of products that their owner deleted. */
export async function eraseProducts(context: Context, storeId: string): Promise<void> {
  await context.database.products.updateMany(
    { storeId },
    {
      $set: {
        active: false,
        name: '',
        description: '',
        images: [],
        variants: [],
        searchTokens: [],
      },
      $unset: { inputHash: true },
    },
  );
}
