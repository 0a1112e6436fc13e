// For each route: who may call it, and a request that succeeds in the marketplace fixture.
import { randomUUID } from 'node:crypto';

import { createCallbackRequest } from '../../dev/fake-payment-routes.ts';
import { TEST_IMAGE } from '../support/factories.ts';

const MEASUREMENTS = { unit: 'cm', values: { waist: 70 } };

function defineCase(access) {
  return (callerName, buildInput = () => ({})) => ({ access, callerName, buildInput });
}

/** Needs no session. */
const definePublic = defineCase('public');
/** Reads what every user may see, or acts on the caller's own account. */
const defineSignedIn = defineCase('signed-in');
/** Names a resource that another user must not read or change. */
const definePrivate = defineCase('private');

function selectResource(resourceName, input) {
  return (marketplace) => ({ params: { id: marketplace[resourceName].id }, ...input });
}

function selectStore(input) {
  return ({ designer }) => ({ params: { id: designer.storeId }, ...input });
}

function selectReport(input) {
  return ({ shippedOrder, report }) => ({
    params: { id: shippedOrder.id, reportId: report.id },
    ...input,
  });
}

function createBodyBuilder(body) {
  return () => ({ body });
}

function buildUpload() {
  const body = new FormData();
  body.append('file', new Blob([TEST_IMAGE]), 'image');
  return { query: { purpose: 'avatar' }, body };
}

function buildCallback({ checkoutId }, { settings, clock }) {
  const { headers, body } = createCallbackRequest(
    settings.paymentCallbackSecret,
    checkoutId,
    clock.getTime(),
  );
  return { headers, body };
}

const selectSavedPost = ({ post }) => ({ params: { kind: 'post', targetId: post.id } });
const selectWishlistItem = ({ product }) => ({ params: { productId: product.id } });
const selectBlockedUser = ({ newUser }) => ({ params: { userId: newUser.id } });

export const ROUTE_CASES = {
  requestSignInCode: definePublic('newUser', createBodyBuilder({ email: 'ada@example.com' })),
  createSession: definePublic('newUser', ({ newUser, signInCode }) => ({
    body: { email: newUser.email, code: signInCode },
  })),
  getHealth: definePublic('newUser'),
  getImage: definePublic('newUser', ({ product }) => ({
    params: { '*': product.images[0].url.replace('/media/', '') },
  })),
  getLegalDocument: definePublic('newUser', () => ({ params: { name: 'terms' } })),
  getSettings: definePublic('newUser'),
  receivePaymentCallback: definePublic('newUser', buildCallback),

  addWishlistItem: defineSignedIn('customer', selectWishlistItem),
  blockUser: defineSignedIn('customer', selectBlockedUser),
  checkAccountDeletion: defineSignedIn('designer'),
  createClient: defineSignedIn('designer', createBodyBuilder({ name: 'Ada' })),
  createStore: defineSignedIn(
    'newUser',
    createBodyBuilder({ name: 'Studio Ada', bio: '', categories: [], currency: 'USD' }),
  ),
  deleteAccount: defineSignedIn('newUser'),
  deleteReview: defineSignedIn('customer', selectStore()),
  deleteSession: defineSignedIn('customer'),
  getAccountSummary: defineSignedIn('customer'),
  getBadges: defineSignedIn('customer'),
  getBalance: defineSignedIn('designer'),
  getCurrentUser: defineSignedIn('customer'),
  getDashboard: defineSignedIn('designer'),
  getLastAddress: defineSignedIn('customer'),
  getOwnReview: defineSignedIn('customer', selectStore()),
  getPaymentOutcome: defineSignedIn('customer', () => ({
    params: { idempotencyKey: randomUUID() },
  })),
  getPost: defineSignedIn('customer', selectResource('post')),
  getProduct: defineSignedIn('customer', selectResource('product')),
  getProfile: defineSignedIn('designer', selectResource('customer')),
  getStore: defineSignedIn('customer', selectStore()),
  listBlockedUsers: defineSignedIn('customer'),
  listChannels: defineSignedIn('customer'),
  listCheckouts: defineSignedIn('customer'),
  listClients: defineSignedIn('designer'),
  listDependentPosts: defineSignedIn('designer', selectResource('product')),
  listFeed: defineSignedIn('customer'),
  listOrders: defineSignedIn('designer', ({ customer }) => ({
    query: { role: 'designer', customerId: customer.id },
  })),
  listOwnPosts: defineSignedIn('designer'),
  listOwnReviews: defineSignedIn('customer'),
  listProducts: defineSignedIn('customer'),
  listSavedItems: defineSignedIn('customer', () => ({ query: { kind: 'post' } })),
  listStorePosts: defineSignedIn('customer', selectStore()),
  listStoreProducts: defineSignedIn('customer', selectStore()),
  listStoreReviews: defineSignedIn('customer', selectStore()),
  listTickets: defineSignedIn('customer'),
  listWishlistProductIds: defineSignedIn('customer'),
  listWithdrawals: defineSignedIn('designer'),
  registerPushToken: defineSignedIn(
    'customer',
    createBodyBuilder({ token: 'ExpoPushToken[device]' }),
  ),
  removeWishlistItem: defineSignedIn('customer', selectWishlistItem),
  requestWithdrawal: defineSignedIn('designer', createBodyBuilder({ amountMinor: 9000 })),
  saveItem: defineSignedIn('customer', selectSavedPost),
  search: defineSignedIn('customer', () => ({ query: { query: 'm' } })),
  unblockUser: defineSignedIn('customer', selectBlockedUser),
  unregisterPushToken: defineSignedIn('customer'),
  unsaveItem: defineSignedIn('customer', selectSavedPost),
  updateWishlist: defineSignedIn('customer', createBodyBuilder({ isPublic: true })),
  uploadImage: defineSignedIn('customer', buildUpload),

  addProgressUpdate: definePrivate(
    'designer',
    selectResource('paidOrder', { body: { text: 'Cut' } }),
  ),
  answerProblemReport: definePrivate('designer', selectReport({ body: { text: 'Sorry' } })),
  changeOrderStatus: definePrivate(
    'customer',
    selectResource('paidOrder', { body: { status: 'cancelled' } }),
  ),
  closeProblemReport: definePrivate('customer', selectReport()),
  correctOrderMeasurements: definePrivate(
    'customer',
    selectResource('paidOrder', { body: MEASUREMENTS }),
  ),
  createMeasurementSet: definePrivate('designer', ({ linkedClient }) => ({
    body: { ...MEASUREMENTS, label: 'Fitting', clientId: linkedClient.id },
  })),
  createPost: definePrivate('designer', ({ product: { id, images } }) => ({
    body: { caption: '', category: 'other', imageUrls: [images[0].url], productIds: [id] },
  })),
  createProduct: definePrivate('designer', ({ product }) => ({
    body: { ...product, imageUrls: [product.images[0].url] },
  })),
  createTicket: definePrivate('customer', ({ order }) => ({
    body: { type: 'question', subject: 'Care', body: 'Can I wash it?', orderId: order.id },
  })),
  deleteClient: definePrivate('designer', selectResource('addedClient')),
  deleteMeasurementSet: definePrivate('customer', selectResource('measurementSet')),
  deletePost: definePrivate('designer', selectResource('post')),
  deleteProduct: definePrivate('designer', selectResource('product')),
  dismissCheckout: definePrivate('customer', ({ checkoutId }) => ({ params: { id: checkoutId } })),
  escalateProblemReport: definePrivate('customer', selectReport()),
  getChannel: definePrivate('customer', selectResource('channel')),
  getClient: definePrivate('designer', selectResource('linkedClient')),
  getMeasurementSet: definePrivate('customer', selectResource('measurementSet')),
  getOrder: definePrivate('customer', selectResource('order')),
  getTicket: definePrivate('customer', selectResource('ticket')),
  listMeasurementSets: definePrivate('designer', ({ linkedClient }) => ({
    query: { clientId: linkedClient.id },
  })),
  listMessages: definePrivate('customer', selectResource('channel')),
  listWishlistItems: definePrivate('customer', selectResource('customer')),
  markChannelRead: definePrivate(
    'customer',
    selectResource('channel', { body: { sequenceNumber: 2 } }),
  ),
  markOrderSeen: definePrivate('designer', selectResource('paidOrder')),
  markTicketSeen: definePrivate('customer', selectResource('ticket')),
  openChannel: definePrivate('designer', ({ customer, designer }) => ({
    body: { storeId: designer.storeId, customerId: customer.id },
  })),
  openProblemReport: definePrivate(
    'customer',
    selectResource('order', { body: { kind: 'fit', text: 'Too long' } }),
  ),
  placeOrder: definePrivate('customer', ({ orderFields }) => ({
    headers: { 'idempotency-key': randomUUID() },
    body: orderFields,
  })),
  reportContent: definePrivate('designer', ({ message }) => ({
    body: { kind: 'message', targetId: message.id, reason: 'spam' },
  })),
  saveReview: definePrivate('customer', selectStore({ body: { rating: 4 } })),
  sendMessage: definePrivate(
    'customer',
    selectResource('channel', { body: { clientMessageId: randomUUID(), text: 'Hello' } }),
  ),
  updateClient: definePrivate(
    'designer',
    selectResource('linkedClient', { body: { name: 'Ada' } }),
  ),
  updateCurrentUser: definePrivate('customer', ({ review }) => ({
    body: { avatarUrl: review.author.avatarUrl },
  })),
  updateMeasurementSet: definePrivate(
    'customer',
    selectResource('measurementSet', { body: { label: 'Winter' } }),
  ),
  updatePost: definePrivate('designer', selectResource('post', { body: { caption: 'Edited' } })),
  updateProduct: definePrivate('designer', selectResource('product', { body: { leadDays: 7 } })),
  updateStore: definePrivate('designer', selectStore({ body: { bio: 'Edited' } })),
};

export function listRouteNames(access) {
  return Object.keys(ROUTE_CASES).filter((name) => ROUTE_CASES[name].access === access);
}
