// A customer and a designer with a document in every collection. Each detail is a distinct string,
// so a test can search any response or document for it.
import { randomUUID } from 'node:crypto';

import {
  advanceOrder,
  buildOrderFields,
  createCustomer,
  createDesigner,
  createMeasurementSet,
  createOrder,
  createPost,
  createProduct,
  postOrder,
  requireSuccess,
  uploadImage,
} from './factories.ts';
import { listItems } from './list-helpers.ts';
import { DECLINED_CARD, patchStatus, postProblemReport } from './order-helpers.ts';

export const CUSTOMER_DETAILS = {
  public: { name: 'Zubaidah', review: 'Exquisite hemline' },
  shared: {
    address: '14 Larkspur Mews',
    orderNotes: 'Leave with the concierge',
    setLabel: 'Postpartum',
    waist: 74.25,
    correctedWaist: 76.75,
    report: 'Pinches my scar',
    message: 'Ring me after physiotherapy',
  },
  private: { email: 'zubaidah@example.com', ticket: 'My landlord took the parcel' },
};

export const DESIGNER_DETAILS = {
  public: {
    name: 'Quillon',
    storeName: 'Maison Quillon',
    bio: 'Trained in Ouagadougou',
    deliveryArea: 'Around Vauxhall',
    description: 'Stitched by my grandmother',
    caption: 'From my attic',
  },
  shared: {
    progress: 'Basted at my flat',
    trackingNote: 'Parcel ZX9911',
    response: 'Visit my workshop',
    message: 'My number is unlisted',
  },
  private: {
    email: 'quillon@example.com',
    ticket: 'My accountant asks',
    payoutLast4: 'WXYZ',
    addedClientName: 'Thaddeus',
  },
};

/** What the designer recorded about the customer, which the customer never sees. */
export const CLIENT_DETAILS = { notes: 'Haggles a lot', phone: '+44 7700 900461', waist: 81.75 };

export function listDetails(details) {
  return Object.values(details).flatMap((value) =>
    typeof value === 'object' ? listDetails(value) : value,
  );
}

/** The `details` that occur anywhere in `value`, ignoring case. */
export function findDetails(value, details) {
  const json = JSON.stringify(value).toLowerCase();
  return details.filter((detail) =>
    typeof detail === 'number'
      ? json.includes(`:${detail}}`) || json.includes(`:${detail},`)
      : json.includes(detail.toLowerCase()),
  );
}

async function createParties(server) {
  const { name, storeName, bio, deliveryArea } = DESIGNER_DETAILS.public;
  const { email, payoutLast4 } = DESIGNER_DETAILS.private;
  const designer = await createDesigner(server, {
    displayName: name,
    email,
    name: storeName,
    bio,
    deliveryArea,
    payoutAccount: { holderName: name, accountNumber: `1234${payoutLast4}` },
  });
  const customer = await createCustomer(server, {
    displayName: CUSTOMER_DETAILS.public.name,
    email: CUSTOMER_DETAILS.private.email,
  });
  const bannerUrl = (await uploadImage(designer, 'banner')).url;
  await requireSuccess(designer.patch(`/stores/${designer.storeId}`, { bannerUrl }));
  const avatarUrl = (await uploadImage(customer, 'avatar')).url;
  await requireSuccess(customer.patch('/me', { avatarUrl }));
  return { customer, designer };
}

async function createCompletedOrder(server, { customer, designer, product }) {
  const { address, orderNotes, setLabel, waist, correctedWaist } = CUSTOMER_DETAILS.shared;
  const { progress, trackingNote, response } = DESIGNER_DETAILS.shared;
  const set = await createMeasurementSet(customer, { label: setLabel, values: { waist } });
  const fields = { measurementSetId: set.id, address, notes: orderNotes };
  const declinedFields = { ...fields, card: DECLINED_CARD };
  await postOrder(customer, await buildOrderFields(customer, product, declinedFields));
  const order = await createOrder(server, { customer, designer, product, ...fields });

  const orderUrl = `/orders/${order.id}`;
  const correction = { unit: 'cm', values: { waist: correctedWaist } };
  await requireSuccess(customer.put(`${orderUrl}/measurements`, correction));
  const update = { text: progress, imageUrls: [(await uploadImage(designer, 'order')).url] };
  await requireSuccess(designer.post(`${orderUrl}/progress-updates`, update));
  await advanceOrder(designer, order, 'ready');
  await requireSuccess(patchStatus(designer, order, 'shipped', { trackingNote }));

  const imageUrls = [(await uploadImage(customer, 'order')).url];
  const reportFields = { text: CUSTOMER_DETAILS.shared.report, imageUrls };
  const report = await requireSuccess(postProblemReport(customer, order, reportFields));
  const reportUrl = `${orderUrl}/problem-reports/${report.id}`;
  await requireSuccess(designer.put(`${reportUrl}/response`, { text: response }));
  await requireSuccess(designer.post(`${reportUrl}/escalate`));
  await requireSuccess(patchStatus(customer, order, 'completed'));
  return { order, measurementSet: set };
}

async function createClients(designer) {
  const { notes, phone, waist } = CLIENT_DETAILS;
  const [linkedClient] = await listItems(designer, '/clients');
  await requireSuccess(designer.patch(`/clients/${linkedClient.id}`, { notes, phone }));
  await createMeasurementSet(designer, { clientId: linkedClient.id, values: { waist } });
  const name = DESIGNER_DETAILS.private.addedClientName;
  return { linkedClient, addedClient: await requireSuccess(designer.post('/clients', { name })) };
}

/** Sends a message with a photo, which `recipient` reports, and opens a ticket. */
async function createCorrespondence(sender, recipient, channel, details) {
  const message = await requireSuccess(
    sender.post(`/channels/${channel.id}/messages`, {
      clientMessageId: randomUUID(),
      text: details.shared.message,
      imageUrl: (await uploadImage(sender, 'chat')).url,
    }),
  );
  await reportContent(recipient, 'message', message.id);
  const ticketFields = { type: 'question', subject: 'Help', body: details.private.ticket };
  return { message, ticket: await requireSuccess(sender.post('/tickets', ticketFields)) };
}

function reportContent(user, kind, targetId) {
  return requireSuccess(user.post('/content-reports', { kind, targetId, reason: 'spam' }));
}

/** Nothing is left open: the order is completed and its earnings of 90.00 are paid out. */
export async function createTradingHistory(server) {
  const { customer, designer } = await createParties(server);
  const { storeId } = designer;
  const { description, caption } = DESIGNER_DETAILS.public;
  const product = await createProduct(designer, { description });
  const post = await createPost(designer, { caption });
  const purchase = await createCompletedOrder(server, { customer, designer, product });
  const clients = await createClients(designer);

  const channel = await requireSuccess(
    customer.post('/channels', { storeId, originPostId: post.id }),
  );
  const correspondence = await createCorrespondence(customer, designer, channel, CUSTOMER_DETAILS);
  await createCorrespondence(designer, customer, channel, DESIGNER_DETAILS);
  const reviewFields = { rating: 5, text: CUSTOMER_DETAILS.public.review };
  const review = await requireSuccess(customer.put(`/stores/${storeId}/review`, reviewFields));
  await reportContent(designer, 'review', review.id);
  await reportContent(customer, 'store', storeId);
  await requireSuccess(customer.put(`/saved-items/post/${post.id}`));
  await requireSuccess(customer.put(`/wishlist/items/${product.id}`));
  await requireSuccess(designer.post('/withdrawals', { amountMinor: 9000 }));
  await server.runJobs();
  return {
    customer,
    designer,
    product,
    post,
    channel,
    review,
    ...purchase,
    ...clients,
    ...correspondence,
  };
}
