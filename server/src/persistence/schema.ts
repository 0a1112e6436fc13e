import type { Database } from './database.ts';
import { sessionIndexes } from '../modules/auth/session-collection.ts';
import { signInIndexes } from '../modules/auth/sign-in-collections.ts';
import { channelIndexes, messageIndexes } from '../modules/chat/chat-collections.ts';
import { checkoutIndexes } from '../modules/checkouts/checkout-collection.ts';
import { clientIndexes } from '../modules/clients/client-collection.ts';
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

/** Call before listening: the unique indexes enforce business rules. Safe to repeat. */
export async function applySchema(database: Database): Promise<void> {
  await Promise.all([
    database.channels.createIndexes(channelIndexes),
    database.checkouts.createIndexes(checkoutIndexes),
    database.clients.createIndexes(clientIndexes),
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
