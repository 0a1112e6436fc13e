import type { Context } from '../../context.ts';

/** The subset of `targetIds`, posts or products, that the user has saved. */
export async function findSavedIds(
  context: Context,
  userId: string,
  targetIds: string[],
): Promise<Set<string>> {
  const savedItems = await context.database.savedItems
    .find({ userId, targetId: { $in: targetIds } }, { projection: { _id: 0, targetId: 1 } })
    .toArray();
  return new Set(savedItems.map(({ targetId }) => targetId));
}
