import { type Collection, type Db, MongoClient, type MongoClientOptions } from 'mongodb';

import type { ErasureDocument } from '../modules/account-deletion/erasure-collection.ts';
import type { SessionDocument } from '../modules/auth/session-collection.ts';
import type {
  SignInCodeDocument,
  SignInQuotaDocument,
} from '../modules/auth/sign-in-collections.ts';
import type { ChannelDocument, MessageDocument } from '../modules/chat/chat-collections.ts';
import type { CheckoutDocument } from '../modules/checkouts/checkout-collection.ts';
import type { ClientDocument } from '../modules/clients/client-collection.ts';
import type { EventDocument } from '../modules/events/event-collection.ts';
import type { MeasurementSetDocument } from '../modules/measurement-sets/measurement-set-collection.ts';
import type { UploadDocument } from '../modules/media/upload-collection.ts';
import type { OrderDocument } from '../modules/orders/order-collection.ts';
import type { PostDocument } from '../modules/posts/post-collection.ts';
import type { ProductDocument } from '../modules/products/product-collection.ts';
import type { ReviewDocument } from '../modules/reviews/review-collection.ts';
import type { SavedItemDocument } from '../modules/saved-items/saved-item-collection.ts';
import type { StoreDocument } from '../modules/stores/store-collection.ts';
import type { TicketDocument } from '../modules/tickets/ticket-collection.ts';
import type { UserDocument } from '../modules/users/user-collection.ts';
import type { WishlistDocument } from '../modules/wishlists/wishlist-collection.ts';
import type { WithdrawalDocument } from '../modules/withdrawals/withdrawal-collection.ts';

export interface Database {
  db: Db;
  channels: Collection<ChannelDocument>;
  checkouts: Collection<CheckoutDocument>;
  clients: Collection<ClientDocument>;
  erasures: Collection<ErasureDocument>;
  events: Collection<EventDocument>;
  measurementSets: Collection<MeasurementSetDocument>;
  messages: Collection<MessageDocument>;
  orders: Collection<OrderDocument>;
  posts: Collection<PostDocument>;
  products: Collection<ProductDocument>;
  reviews: Collection<ReviewDocument>;
  savedItems: Collection<SavedItemDocument>;
  schemaVersions: Collection<{ _id: 'current'; version: number }>;
  sessions: Collection<SessionDocument>;
  signInCodes: Collection<SignInCodeDocument>;
  signInQuotas: Collection<SignInQuotaDocument>;
  stores: Collection<StoreDocument>;
  tickets: Collection<TicketDocument>;
  uploads: Collection<UploadDocument>;
  users: Collection<UserDocument>;
  wishlists: Collection<WishlistDocument>;
  withdrawals: Collection<WithdrawalDocument>;
}

const SERVER_SELECTION_TIMEOUT_MS = 3000;

/** Connects to the database named in `url`. Close it with `database.db.client.close()`. */
export async function connectDatabase(
  url: string,
  options: MongoClientOptions = {},
): Promise<Database> {
  const client = new MongoClient(url, {
    // Without the journal, a mongod crash loses acknowledged writes.
    writeConcern: { w: 'majority', journal: true },
    serverSelectionTimeoutMS: SERVER_SELECTION_TIMEOUT_MS,
    // An omitted field of a partial update stays unchanged instead of becoming null.
    ignoreUndefined: true,
    // The driver encoded every stored string, so validating them on each read only costs time.
    enableUtf8Validation: false,
    ...options,
  });
  try {
    await client.connect();
  } catch (error) {
    const hosts = client.options.hosts.join(', ');
    const message = `Cannot connect to MongoDB at ${hosts}. Start mongod, or set MONGODB_URL to a running server.`;
    throw new Error(message, { cause: error });
  }

  const db = client.db();
  return {
    db,
    channels: db.collection('channels'),
    checkouts: db.collection('checkouts'),
    clients: db.collection('clients'),
    erasures: db.collection('erasures'),
    events: db.collection('events'),
    measurementSets: db.collection('measurementSets'),
    messages: db.collection('messages'),
    orders: db.collection('orders'),
    posts: db.collection('posts'),
    products: db.collection('products'),
    reviews: db.collection('reviews'),
    savedItems: db.collection('savedItems'),
    schemaVersions: db.collection('schemaVersions'),
    sessions: db.collection('sessions'),
    signInCodes: db.collection('signInCodes'),
    signInQuotas: db.collection('signInQuotas'),
    stores: db.collection('stores'),
    tickets: db.collection('tickets'),
    uploads: db.collection('uploads'),
    users: db.collection('users'),
    wishlists: db.collection('wishlists'),
    withdrawals: db.collection('withdrawals'),
  };
}
