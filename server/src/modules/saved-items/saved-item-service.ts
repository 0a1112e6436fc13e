import { LIMITS, type Page, type Post, type Product, type SavedItemKind } from '@toile/contract';

import type { SavedItemDocument } from './saved-item-collection.ts';
import { createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { assertBelowLimit } from '../../persistence/document-limit.ts';
import { GROUP_OPTIONS } from '../../persistence/group-options.ts';
import { createId } from '../../persistence/ids.ts';
import { encodeCursor, findPage } from '../../persistence/pagination.ts';
import { VISIBLE_POST_FILTER, createListedPostFilter } from '../posts/post-collection.ts';
import { presentVisiblePosts } from '../posts/post-presenter.ts';
import { createListedProductFilter } from '../products/product-collection.ts';
import { presentProducts } from '../products/product-presenter.ts';
import { requireVisibleProduct } from '../products/product-service.ts';
import type { UserDocument } from '../users/user-collection.ts';

/** The most pages of saves that one request reads while it skips unlisted targets. */
const MAX_SCANNED_PAGE_COUNT = 10;

type SavedTarget = Pick<SavedItemDocument, 'kind' | 'targetId'>;

async function findListedTargets(
  context: Context,
  user: UserDocument,
  kind: SavedItemKind,
  targetIds: string[],
): Promise<(Post | Product)[]> {
  const { posts, products } = context.database;
  const idFilter = { _id: { $in: targetIds } };
  if (kind === 'post') {
    const documents = await posts.find({ ...createListedPostFilter(user), ...idFilter }).toArray();
    return presentVisiblePosts(context, user, documents);
  }
  const filter = { ...createListedProductFilter(user), ...idFilter };
  return presentProducts(context, user, await products.find(filter, { hint: '_id_' }).toArray());
}

/**
 * A save outlives the hiding of its target, so that it returns when the post is edited or its
 * owner is unblocked. Such saves are skipped here.
 */
export async function listSavedItems(
  context: Context,
  user: UserDocument,
  { kind, cursor }: { kind: SavedItemKind; cursor?: string },
): Promise<Page<Post | Product>> {
  const items: (Post | Product)[] = [];
  let scanCursor = cursor;

  for (let pageIndex = 0; pageIndex < MAX_SCANNED_PAGE_COUNT; pageIndex += 1) {
    const page = await findPage(
      context.database.savedItems,
      { userId: user._id, kind },
      { cursor: scanCursor },
    );
    const targetIds = page.items.map(({ targetId }) => targetId);
    const targets = await findListedTargets(context, user, kind, targetIds);

    for (const savedItem of page.items) {
      items.push(...targets.filter(({ id }) => id === savedItem.targetId));
      if (items.length < LIMITS.pageSize) continue;
      if (savedItem === page.items.at(-1)) return { items, nextCursor: page.nextCursor };
      return { items, nextCursor: encodeCursor({ value: savedItem.createdAt, id: savedItem._id }) };
    }
    if (page.nextCursor === null) return { items, nextCursor: null };
    scanCursor = page.nextCursor;
  }
  return { items, nextCursor: scanCursor ?? null };
}

/** The number of items in all pages of `listSavedItems`. */
export async function countSavedItems(
  context: Context,
  user: UserDocument,
  kind: SavedItemKind,
): Promise<number> {
  const { posts, products, savedItems } = context.database;
  const idFilter = {
    _id: { $in: await savedItems.distinct('targetId', { userId: user._id, kind }) },
  };
  return kind === 'post'
    ? posts.countDocuments({ ...createListedPostFilter(user), ...idFilter }, GROUP_OPTIONS)
    : products.countDocuments(
        { ...createListedProductFilter(user), ...idFilter },
        { hint: '_id_', ...GROUP_OPTIONS },
      );
}

async function assertVisiblePost(context: Context, postId: string): Promise<void> {
  const post = await context.database.posts.findOne({ _id: postId, ...VISIBLE_POST_FILTER });
  if (!post) throw createNotFoundError('Post', postId);
}

async function assertSaveCapacity(
  context: Context,
  userId: string,
  targetId: string,
): Promise<void> {
  const { posts, products, savedItems } = context.database;
  const filter = { userId, targetId: { $ne: targetId } };
  if ((await savedItems.countDocuments(filter, GROUP_OPTIONS)) < LIMITS.savedItemCount) return;

  // The user cannot see a deleted target to unsave it, so it must not count toward the limit.
  const idFilter = { _id: { $in: await savedItems.distinct('targetId', { userId }) } };
  const existingIds = await Promise.all([
    posts.distinct('_id', idFilter),
    products.distinct('_id', { ...idFilter, active: true }, { hint: '_id_' }),
  ]);
  const deletedIds = new Set(idFilter._id.$in).difference(new Set(existingIds.flat()));
  await savedItems.deleteMany({ userId, targetId: { $in: [...deletedIds] } });
  await assertBelowLimit(savedItems, filter, LIMITS.savedItemCount);
}

export async function saveItem(
  context: Context,
  userId: string,
  { kind, targetId }: SavedTarget,
): Promise<void> {
  if (kind === 'post') await assertVisiblePost(context, targetId);
  else await requireVisibleProduct(context, targetId);
  await assertSaveCapacity(context, userId, targetId);

  await context.database.savedItems.updateOne(
    { userId, targetId },
    { $setOnInsert: { _id: createId(), kind, createdAt: context.clock.getTime() } },
    { upsert: true },
  );
}

export async function unsaveItem(
  context: Context,
  userId: string,
  { kind, targetId }: SavedTarget,
): Promise<void> {
  await context.database.savedItems.deleteOne({ userId, kind, targetId });
}
