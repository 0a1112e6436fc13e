import { postFieldsSchema, productFieldsSchema, storeFieldsSchema } from '@toile/contract';

import { ACCOUNT_NAMES, type AccountKey } from './data/accounts.ts';
import { ANAND_LOOMS } from './data/stores/anand-looms.ts';
import { HALDEN_ROE } from './data/stores/halden-roe.ts';
import { INDIGO_HOUSE } from './data/stores/indigo-house.ts';
import { MAISON_VERTE } from './data/stores/maison-verte.ts';
import { NORTHFIELD_TAILORS } from './data/stores/northfield-tailors.ts';
import { OSU_ATELIER } from './data/stores/osu-atelier.ts';
import type { ProductSeed, StoreSeed } from './data/stores/store-seed.ts';
import {
  type SeedContext,
  getEmail,
  parseCategory,
  requireUser,
  requireValue,
  setDaysAgo,
  setHoursAgo,
} from './seed-context.ts';
import { DETAIL_SUFFIX, uploadArtwork } from './seed-images.ts';
import { createPost } from '../../src/modules/posts/post-service.ts';
import { createProduct, deleteProduct } from '../../src/modules/products/product-service.ts';
import { createStore } from '../../src/modules/stores/store-service.ts';
import type { UserDocument } from '../../src/modules/users/user-collection.ts';
import { findOrCreateUser, updateUser } from '../../src/modules/users/user-service.ts';
import { removeDuplicates } from '../../src/persistence/ids.ts';

const STORES = [
  MAISON_VERTE,
  INDIGO_HOUSE,
  NORTHFIELD_TAILORS,
  ANAND_LOOMS,
  OSU_ATELIER,
  HALDEN_ROE,
];
const SIGN_UP_DAYS_AGO = 500;
/** Before the oldest order. */
const NEWEST_PRODUCT_DAYS_AGO = 420;

export async function seedAccounts(context: SeedContext): Promise<void> {
  setDaysAgo(context, SIGN_UP_DAYS_AGO);
  for (const [account, displayName] of Object.entries(ACCOUNT_NAMES)) {
    const user = await findOrCreateUser(context, getEmail(account as AccountKey));
    await updateUser(context, user, { displayName });
  }
}

async function seedStore(context: SeedContext, store: StoreSeed): Promise<void> {
  const owner = await requireUser(context, store.owner);
  const fields = storeFieldsSchema.parse({
    ...store,
    bannerUrl: await uploadArtwork(context, owner, 'banner', store.banner),
    payoutAccount: { holderName: owner.displayName, accountNumber: store.payoutAccountNumber },
  });
  await createStore(context, owner, fields);
}

function listArtworkNames({ artwork, isDeleted }: ProductSeed): string[] {
  return isDeleted ? [artwork] : [artwork, artwork + DETAIL_SUFFIX];
}

/** Encoding dominates the seed's run time, so products and posts share uploads made in parallel. */
async function uploadStoreArtwork(
  context: SeedContext,
  owner: UserDocument,
  store: StoreSeed,
): Promise<Map<string, string>> {
  const artworkNames = removeDuplicates(store.products.flatMap(listArtworkNames));
  const entries = artworkNames.map(
    async (name) => [name, await uploadArtwork(context, owner, 'product', name)] as const,
  );
  return new Map(await Promise.all(entries));
}

async function seedProductsAndPosts(context: SeedContext, store: StoreSeed): Promise<void> {
  const owner = await requireUser(context, store.owner);
  const imageUrls = await uploadStoreArtwork(context, owner, store);

  for (const [productIndex, product] of store.products.entries()) {
    // Interleaves the stores in the list of all products.
    setDaysAgo(
      context,
      NEWEST_PRODUCT_DAYS_AGO + productIndex * STORES.length + STORES.indexOf(store),
    );
    const fields = productFieldsSchema.parse({
      ...product,
      category: parseCategory(product.artwork),
      imageUrls: listArtworkNames(product).map((name) => requireValue(imageUrls, name)),
    });
    context.productIds.set(product.artwork, (await createProduct(context, owner, fields)).id);
  }

  for (const { hoursAgo, caption, products, images } of store.posts) {
    setHoursAgo(context, hoursAgo);
    const artworkNames = images ?? [...products, products[0] + DETAIL_SUFFIX];
    const fields = postFieldsSchema.parse({
      caption,
      category: parseCategory(products[0]),
      imageUrls: artworkNames.map((name) => requireValue(imageUrls, name)),
      productIds: products.map((key) => requireValue(context.productIds, key)),
    });
    context.postIds.set(products[0], (await createPost(context, owner, fields)).id);
  }

  for (const { artwork } of store.products.filter(({ isDeleted }) => isDeleted)) {
    await deleteProduct(context, owner, requireValue(context.productIds, artwork));
  }
}

export async function seedCatalogue(context: SeedContext): Promise<void> {
  setDaysAgo(context, SIGN_UP_DAYS_AGO);
  await Promise.all(STORES.map((store) => seedStore(context, store)));
  for (const store of STORES) await seedProductsAndPosts(context, store);
}
