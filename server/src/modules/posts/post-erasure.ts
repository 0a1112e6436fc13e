import type { Context } from '../../context.ts';

export async function erasePosts(context: Context, storeId: string): Promise<void> {
  await context.database.posts.deleteMany({ storeId });
}
