import type { PayoutAccount, Store, StoreFields } from '@toile/contract';

import type { StoreDocument } from './store-collection.ts';
import { presentStore } from './store-presenter.ts';
import { ApiError, createNotFoundError } from '../../api-error.ts';
import type { Context } from '../../context.ts';
import { isDuplicateKeyError } from '../../persistence/duplicate-key.ts';
import { type IdempotencyFields, createOnce } from '../../persistence/idempotency.ts';
import { createId } from '../../persistence/ids.ts';
import { createSearchTokens } from '../../persistence/search-tokens.ts';
import { requirePaymentProvider } from '../../providers/require-payment-provider.ts';
import { resolvePublicImages } from '../media/attachment-service.ts';
import type { UserDocument } from '../users/user-collection.ts';
import { linkStore } from '../users/user-service.ts';

type BannerFields = Pick<StoreDocument, 'bannerUrl' | 'bannerThumbhash'>;
type PayoutFields = Pick<StoreDocument, 'payoutAccountRef' | 'payoutAccountLast4'>;

async function resolveBanner(
  context: Context,
  ownerId: string,
  bannerUrl: string | null,
): Promise<BannerFields> {
  if (bannerUrl === null) return { bannerUrl, bannerThumbhash: null };
  const [image] = await resolvePublicImages(context, ownerId, 'bannerUrl', [bannerUrl]);
  return { bannerUrl, bannerThumbhash: image?.thumbhash ?? null };
}

async function registerPayoutAccount(
  context: Context,
  account: PayoutAccount,
): Promise<PayoutFields> {
  const result = await requirePaymentProvider(context).createPayoutAccount(account);
  if (!result.ok) {
    throw new ApiError('payout_account_invalid', 'The payment provider refused payoutAccount');
  }
  return {
    payoutAccountRef: result.payoutAccountRef,
    payoutAccountLast4: account.accountNumber.slice(-4),
  };
}

function translateDuplicateKeyError(error: unknown): never {
  if (isDuplicateKeyError(error, 'name')) {
    throw new ApiError('duplicate_store_name', 'Another store has an equivalent name');
  }
  if (isDuplicateKeyError(error, 'ownerId')) {
    throw new ApiError('store_exists', 'The caller already has a store');
  }
  throw error;
}

async function insertStore(
  context: Context,
  user: UserDocument,
  { payoutAccount, ...fields }: StoreFields,
  idempotencyFields: IdempotencyFields,
): Promise<StoreDocument> {
  const existingStore = await context.database.stores.findOne({ ownerId: user._id });
  // An earlier request may have stopped between inserting the store and linking it to the user.
  if (existingStore && user.storeId === null) return existingStore;
  if (existingStore) throw new ApiError('store_exists', `User ${user._id} already has a store`);

  const store: StoreDocument = {
    _id: createId(),
    ownerId: user._id,
    ...fields,
    ...(await resolveBanner(context, user._id, fields.bannerUrl ?? null)),
    deliveryArea: fields.deliveryArea ?? '',
    payoutAccountRef: null,
    payoutAccountLast4: null,
    ...(payoutAccount &&
      context.paymentProvider &&
      (await registerPayoutAccount(context, payoutAccount))),
    status: 'open',
    searchTokens: createSearchTokens(fields.name),
    createdAt: context.clock.getTime(),
    ...idempotencyFields,
  };
  await context.database.stores.insertOne(store).catch(translateDuplicateKeyError);
  return store;
}

export async function createStore(
  context: Context,
  user: UserDocument,
  fields: StoreFields,
  idempotencyKey?: string,
): Promise<Store> {
  // The account number is left out of the stored input hash, which could be brute-forced.
  const input = { ...fields, payoutAccount: undefined };
  const store = await createOnce(
    context.database.stores,
    { userId: user._id, idempotencyKey, input },
    (idempotencyFields) => insertStore(context, user, fields, idempotencyFields),
  );
  await linkStore(context, user._id, store._id);
  return presentStore(context, user, store);
}

export async function requireOpenStore(context: Context, storeId: string): Promise<StoreDocument> {
  const store = await context.database.stores.findOne({ _id: storeId, status: 'open' });
  if (!store) throw createNotFoundError('Store', storeId);
  return store;
}

export async function getStore(
  context: Context,
  user: UserDocument,
  storeId: string,
): Promise<Store> {
  return presentStore(context, user, await requireOpenStore(context, storeId));
}

/**
 * Returns the currency of a product that is about to be inserted. One write reads and locks it, so a
 * concurrent `updateStore` cannot make the store pay out in another currency than it was paid in.
 */
export async function lockStoreCurrency(context: Context, storeId: string): Promise<string> {
  const store = await context.database.stores.findOneAndUpdate(
    { _id: storeId, status: 'open' },
    { $set: { isCurrencyLocked: true } },
  );
  if (!store) throw createNotFoundError('Store', storeId);
  return store.currency;
}

export async function updateStore(
  context: Context,
  user: UserDocument,
  storeId: string,
  { payoutAccount, bannerUrl, ...changes }: Partial<StoreFields>,
): Promise<Store> {
  if (storeId !== user.storeId) throw createNotFoundError('Store', storeId);

  const update = {
    ...changes,
    ...(changes.name && { searchTokens: createSearchTokens(changes.name) }),
    ...(bannerUrl !== undefined && (await resolveBanner(context, user._id, bannerUrl))),
    ...(payoutAccount && (await registerPayoutAccount(context, payoutAccount))),
  };
  const currencyFilter = changes.currency && {
    $or: [{ currency: changes.currency }, { isCurrencyLocked: { $exists: false } }],
  };
  const { matchedCount } = await context.database.stores
    .updateOne({ _id: storeId, ...currencyFilter }, { $set: update })
    .catch(translateDuplicateKeyError);
  if (matchedCount === 0) {
    throw new ApiError('currency_locked', `Store ${storeId} has had a product in its currency`);
  }
  return getStore(context, user, storeId);
}
