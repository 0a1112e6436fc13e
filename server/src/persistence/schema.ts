import type { Database } from './database.ts';
import { erasureIndexes } from '../modules/account-deletion/erasure-collection.ts';
import { sessionIndexes } from '../modules/auth/session-collection.ts';
import { signInIndexes } from '../modules/auth/sign-in-collections.ts';
import { channelIndexes, messageIndexes } from '../modules/chat/chat-collections.ts';
import { checkoutIndexes } from '../modules/checkouts/checkout-collection.ts';
import { clientIndexes } from '../modules/clients/client-collection.ts';
import { EVENT_COLLECTION_OPTIONS } from '../modules/events/event-collection.ts';
import { measurementSetIndexes } from '../modules/measurement-sets/measurement-set-collection.ts';
import { uploadIndexes } from '../modules/media/upload-collection.ts';
import { orderIndexes } from '../modules/orders/order-collection.ts';
import { postIndexes } from '../modules/posts/post-collection.ts';
import { productIndexes } from '../modules/products/product-collection.ts';
import { reviewIndexes } from '../modules/reviews/review-collection.ts';
import { savedItemIndexes } from '../modules/saved-items/saved-item-collection.ts';
import { storeIndexes } from '../modules/stores/store-collection.ts';
import { ticketIndexes } from '../modules/tickets/ticket-collection.ts';
import { userIndexes } from '../modules/users/user-collection.ts';
import { withdrawalIndexes } from '../modules/withdrawals/withdrawal-collection.ts';

/** Increment it with a change to stored documents that an earlier release cannot work with. */
const SCHEMA_VERSION = 1;

async function createCollections(database: Database): Promise<void> {
  await Promise.all([
    database.db.createCollection(database.events.collectionName, EVENT_COLLECTION_OPTIONS),
    database.channels.createIndexes(channelIndexes),
    database.checkouts.createIndexes(checkoutIndexes),
    database.clients.createIndexes(clientIndexes),
    database.erasures.createIndexes(erasureIndexes),
    database.measurementSets.createIndexes(measurementSetIndexes),
    database.messages.createIndexes(messageIndexes),
    database.orders.createIndexes(orderIndexes),
    database.posts.createIndexes(postIndexes),
    database.products.createIndexes(productIndexes),
    database.reviews.createIndexes(reviewIndexes),
    database.savedItems.createIndexes(savedItemIndexes),
    database.sessions.createIndexes(sessionIndexes),
    database.signInCodes.createIndexes(signInIndexes),
    database.signInQuotas.createIndexes(signInIndexes),
    database.stores.createIndexes(storeIndexes),
    database.tickets.createIndexes(ticketIndexes),
    database.uploads.createIndexes(uploadIndexes),
    database.users.createIndexes(userIndexes),
    database.withdrawals.createIndexes(withdrawalIndexes),
  ]);
}

/**
 * Call before listening: the unique indexes enforce business rules. Every step is idempotent, so
 * several processes may run it at once.
 */
export async function applySchema(database: Database): Promise<void> {
  const recorded = await database.schemaVersions.findOne({ _id: 'current' });
  if (recorded && recorded.version > SCHEMA_VERSION) {
    throw new Error(
      `The database has schema version ${recorded.version}, and this server supports ${SCHEMA_VERSION}. Deploy a newer release.`,
    );
  }
  await createCollections(database);
  await database.schemaVersions.updateOne(
    { _id: 'current' },
    { $max: { version: SCHEMA_VERSION } },
    { upsert: true },
  );
}
