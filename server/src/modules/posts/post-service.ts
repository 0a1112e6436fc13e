import { type Category, LIMITS, type Page, type Post, type PostFields } from '@toile/contract';

import { type PostDocument, createListedPostFilter } from './post-collection.ts';
import { presentPosts, presentVisiblePosts } from './post-presenter.ts';
import { createFieldError, createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { assertBelowLimit } from '../../persistence/document-limit.ts';
import { GROUP_OPTIONS } from '../../persistence/group-options.ts';
import { createOnce } from '../../persistence/idempotency.ts';
import { createId, removeDuplicates } from '../../persistence/ids.ts';
import { findPage } from '../../persistence/pagination.ts';
import { createSearchTokens } from '../../persistence/search-tokens.ts';
import { resolvePublicImages } from '../media/attachment-service.ts';
import { requireOpenStore } from '../stores/store-service.ts';
import type { UserDocument } from '../users/user-collection.ts';
import { requireStoreId } from '../users/user-service.ts';

async function resolveOwnProductIds(
  context: Context,
  ownerId: string,
  productIds: string[],
): Promise<string[]> {
  const distinctIds = removeDuplicates(productIds);
  const filter = { _id: { $in: distinctIds }, ownerId, active: true };
  const ownedCount = await context.database.products.countDocuments(filter, GROUP_OPTIONS);
  if (ownedCount < distinctIds.length) {
    throw createFieldError('productIds', "Expected active products of the caller's store");
  }
  return distinctIds;
}

export async function listPosts(
  context: Context,
  user: UserDocument,
  { storeId, category, cursor }: { storeId?: string; category?: Category; cursor?: string },
): Promise<Page<Post>> {
  const { items, nextCursor } = await findPage(
    context.database.posts,
    { ...createListedPostFilter(user), storeId, category },
    { cursor, projection: { searchTokens: 0 } },
  );
  return { items: await presentVisiblePosts(context, user, items), nextCursor };
}

export async function listStorePosts(
  context: Context,
  user: UserDocument,
  storeId: string,
  cursor: string | undefined,
): Promise<Page<Post>> {
  const [page] = await Promise.all([
    listPosts(context, user, { storeId, cursor }),
    requireOpenStore(context, storeId),
  ]);
  return page;
}

/** Includes hidden posts. With `onlyProductId`, lists the posts that have no other product. */
export async function listOwnPosts(
  context: Context,
  user: UserDocument,
  { onlyProductId, cursor }: { onlyProductId?: string; cursor?: string },
): Promise<Page<Post>> {
  const { items, nextCursor } = await findPage(
    context.database.posts,
    {
      storeId: requireStoreId(user),
      ...(onlyProductId && { productIds: { $all: [onlyProductId], $size: 1 } }),
    },
    { cursor },
  );
  return { items: await presentPosts(context, user, items), nextCursor };
}

export async function getPost(context: Context, user: UserDocument, postId: string): Promise<Post> {
  const document = await context.database.posts.findOne({ _id: postId, isSuspended: false });
  if (!document) throw createNotFoundError('Post', postId);
  const [post] = await presentPosts(context, user, [document]);
  const isHidden = post?.products.length === 0 && document.ownerId !== user._id;
  if (!post || isHidden) throw createNotFoundError('Post', postId);
  return post;
}

export async function createPost(
  context: Context,
  user: UserDocument,
  input: PostFields,
  idempotencyKey?: string,
): Promise<Post> {
  const { posts } = context.database;
  const request = { userId: user._id, idempotencyKey, input };
  const post = await createOnce(posts, request, async (idempotencyFields) => {
    const storeId = requireStoreId(user);
    await assertBelowLimit(posts, { storeId }, LIMITS.storePostCount);
    const document: PostDocument = {
      _id: createId(),
      storeId,
      ownerId: user._id,
      caption: input.caption,
      category: input.category,
      images: await resolvePublicImages(context, user._id, 'imageUrls', input.imageUrls),
      productIds: await resolveOwnProductIds(context, user._id, input.productIds),
      isSuspended: false,
      searchTokens: createSearchTokens(input.caption, input.category),
      createdAt: context.clock.getTime(),
      ...idempotencyFields,
    };
    await posts.insertOne(document);
    return document;
  });
  return getPost(context, user, post._id);
}

export async function updatePost(
  context: Context,
  user: UserDocument,
  postId: string,
  { imageUrls, productIds, ...changes }: Partial<PostFields>,
): Promise<Post> {
  const post = await context.database.posts.findOne({ _id: postId, ownerId: user._id });
  if (!post) throw createNotFoundError('Post', postId);
  if (!productIds && post.productIds.length === 0) {
    throw createFieldError('productIds', 'Expected at least 1 product for a hidden post');
  }

  const { caption, category } = { ...post, ...changes };
  const update = {
    ...changes,
    images: imageUrls && (await resolvePublicImages(context, user._id, 'imageUrls', imageUrls)),
    productIds: productIds && (await resolveOwnProductIds(context, user._id, productIds)),
    searchTokens: createSearchTokens(caption, category),
  };
  await context.database.posts.updateOne({ _id: postId }, { $set: update });
  return getPost(context, user, postId);
}

export async function deletePost(context: Context, ownerId: string, postId: string): Promise<void> {
  const { deletedCount } = await context.database.posts.deleteOne({ _id: postId, ownerId });
  if (deletedCount === 0) throw createNotFoundError('Post', postId);
}

export async function removeProductFromPosts(context: Context, productId: string): Promise<void> {
  await context.database.posts.updateMany(
    { productIds: productId },
    { $pull: { productIds: productId } },
  );
}
