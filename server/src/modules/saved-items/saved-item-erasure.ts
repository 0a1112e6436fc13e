import type { Context } from '../../context.ts';

export async function eraseSavedItems(context: Context, userId: string): Promise<void> {
  await context.database.savedItems.deleteMany({ userId });
}
