import {
  LIMITS,
  type Page,
  type Product,
  type ProductDetail,
  type ProductFields,
  type ProductListQuery,
  type ProductSort,
  type Variant,
} from '@toile/contract';

import {
  type ProductDocument,
  VISIBLE_PRODUCT_FILTER,
  createListedProductFilter,
} from './product-collection.ts';
import { findProductDetail, presentProducts } from './product-presenter.ts';
import { createFieldError, createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { assertBelowLimit } from '../../persistence/document-limit.ts';
import { createOnce } from '../../persistence/idempotency.ts';
import { createId, removeDuplicates } from '../../persistence/ids.ts';
import { NEWEST_FIRST, type PageOrder, findPage } from '../../persistence/pagination.ts';
import { createSearchFilter, createSearchTokens } from '../../persistence/search-tokens.ts';
import { resolvePublicImages } from '../media/attachment-service.ts';
import { removeProductFromPosts } from '../posts/post-service.ts';
import { lockStoreCurrency, requireOpenStore } from '../stores/store-service.ts';
import type { UserDocument } from '../users/user-collection.ts';
import { requireStoreId } from '../users/user-service.ts';

/** Omits the fields that no response contains. */
const LIST_PROJECTION = {
  ownerId: 0,
  isSuspended: 0,
  searchTokens: 0,
  idempotencyKey: 0,
  inputHash: 0,
};

const PAGE_ORDERS: Record<ProductSort, PageOrder> = {
  newest: NEWEST_FIRST,
  lead_time: { field: 'leadDays', direction: 1 },
};

function assignVariantIds(variants: NonNullable<ProductFields['variants']>): Variant[] {
  const identifiedVariants = variants.map((variant) => ({
    ...variant,
    id: variant.id ?? createId(),
  }));
  if (removeDuplicates(identifiedVariants.map(({ id }) => id)).length < variants.length) {
    throw createFieldError('variants', 'Expected distinct variant ids');
  }
  return identifiedVariants;
}

export async function requireVisibleProduct(
  context: Context,
  productId: string,
): Promise<ProductDocument> {
  const product = await context.database.products.findOne({
    _id: productId,
    ...VISIBLE_PRODUCT_FILTER,
  });
  if (!product) throw createNotFoundError('Product', productId);
  return product;
}

export async function getProduct(
  context: Context,
  user: UserDocument,
  productId: string,
): Promise<ProductDetail> {
  const product = await findProductDetail(context, user, productId);
  if (!product) throw createNotFoundError('Product', productId);
  return product;
}

export async function listProducts(
  context: Context,
  user: UserDocument,
  listQuery: ProductListQuery & { storeId?: string; query?: string },
): Promise<Page<Product>> {
  const { storeId, query, category, sort, cursor } = listQuery;
  const { items, nextCursor } = await findPage(
    context.database.products,
    { ...createListedProductFilter(user), ...createSearchFilter(query), storeId, category },
    { cursor, order: PAGE_ORDERS[sort], projection: LIST_PROJECTION },
  );
  return { items: await presentProducts(context, user, items), nextCursor };
}

export async function listStoreProducts(
  context: Context,
  user: UserDocument,
  storeId: string,
  listQuery: { query?: string; cursor?: string },
): Promise<Page<Product>> {
  const [page] = await Promise.all([
    listProducts(context, user, { ...listQuery, storeId, sort: 'newest' }),
    requireOpenStore(context, storeId),
  ]);
  return page;
}

export async function createProduct(
  context: Context,
  user: UserDocument,
  input: ProductFields,
  idempotencyKey?: string,
): Promise<ProductDetail> {
  const { products } = context.database;
  const { imageUrls, variants = [], requiredMeasurementKeys = [], ...fields } = input;
  const storeId = requireStoreId(user);

  const request = { userId: user._id, idempotencyKey, input };
  const product = await createOnce(products, request, async (idempotencyFields) => {
    await assertBelowLimit(products, { storeId, active: true }, LIMITS.storeProductCount);
    const document: ProductDocument = {
      _id: createId(),
      storeId,
      ownerId: user._id,
      ...fields,
      images: await resolvePublicImages(context, user._id, 'imageUrls', imageUrls),
      requiredMeasurementKeys: removeDuplicates(requiredMeasurementKeys),
      variants: assignVariantIds(variants),
      // After the fields that can be refused, so that a refused product locks nothing.
      currency: await lockStoreCurrency(context, storeId),
      active: true,
      isSuspended: false,
      searchTokens: createSearchTokens(fields.name, fields.category, fields.description),
      createdAt: context.clock.getTime(),
      ...idempotencyFields,
    };
    await products.insertOne(document);
    return document;
  });
  return getProduct(context, user, product._id);
}

export async function updateProduct(
  context: Context,
  user: UserDocument,
  productId: string,
  { imageUrls, variants, requiredMeasurementKeys, ...changes }: Partial<ProductFields>,
): Promise<ProductDetail> {
  const product = await requireVisibleProduct(context, productId);
  if (product.ownerId !== user._id) throw createNotFoundError('Product', productId);

  const { name, category, description } = { ...product, ...changes };
  const update = {
    ...changes,
    images: imageUrls && (await resolvePublicImages(context, user._id, 'imageUrls', imageUrls)),
    variants: variants && assignVariantIds(variants),
    requiredMeasurementKeys: requiredMeasurementKeys && removeDuplicates(requiredMeasurementKeys),
    searchTokens: createSearchTokens(name, category, description),
  };
  await context.database.products.updateOne({ _id: productId }, { $set: update });
  return getProduct(context, user, productId);
}

/** Safe to repeat. The document stays, inactive. */
export async function deactivateProduct(context: Context, productId: string): Promise<void> {
  // Posts first: after a crash between the two writes, the product is still listed for a retry.
  await removeProductFromPosts(context, productId);
  await context.database.products.updateOne({ _id: productId }, { $set: { active: false } });
}

export async function deleteProduct(
  context: Context,
  user: UserDocument,
  productId: string,
): Promise<void> {
  const product = await context.database.products.findOne({ _id: productId, ownerId: user._id });
  if (!product) throw createNotFoundError('Product', productId);
  await deactivateProduct(context, productId);
}
