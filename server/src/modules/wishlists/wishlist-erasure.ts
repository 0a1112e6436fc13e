import type { Context } from '../../context.ts';

export async function eraseWishlist(context: Context, userId: string): Promise<void> {
  await context.database.wishlists.deleteOne({ _id: userId });
}
