import type { Context } from '../../context.ts';

export async function eraseAuthoredReviews(context: Context, authorId: string): Promise<void> {
  await context.database.reviews.deleteMany({ authorId });
}

export async function eraseStoreReviews(context: Context, storeId: string): Promise<void> {
  await context.database.reviews.deleteMany({ storeId });
}
