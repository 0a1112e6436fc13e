import {
  APPROVED_CARD,
  buildOrderFields,
  createCustomer,
  createDesigner,
  createOrder,
  createProduct,
  requireSuccess,
} from './factories.ts';
import { TEST_CARD_NUMBERS } from '../../dev/fake-payment-provider.ts';

export const DECLINED_CARD = { ...APPROVED_CARD, number: TEST_CARD_NUMBERS.declined };
export const APPROVED_LATE_CARD = { ...APPROVED_CARD, number: TEST_CARD_NUMBERS.approvedLate };
export const DECLINED_LATE_CARD = { ...APPROVED_CARD, number: TEST_CARD_NUMBERS.declinedLate };

/** Everything that `POST /orders` needs. `orderFields` pays with an approved card. */
export async function prepareCheckout(server, productFields) {
  const [designer, customer] = await Promise.all([createDesigner(server), createCustomer(server)]);
  const product = await createProduct(designer, productFields);
  return { designer, customer, product, orderFields: await buildOrderFields(customer, product) };
}

/** An order of 100.00 with a lead time of 21 days, and its two parties. */
export async function prepareOrder(server, { status, priceMinor, ...storeFields } = {}) {
  const [designer, customer] = await Promise.all([
    createDesigner(server, storeFields),
    createCustomer(server),
  ]);
  const order = await createOrder(server, { designer, customer, status, priceMinor });
  return { designer, customer, order };
}

/** Like `prepareOrder`, completed by the customer's confirmation of receipt. */
export async function prepareReleasedOrder(server, options) {
  const scenario = await prepareOrder(server, { ...options, status: 'shipped' });
  await requireSuccess(patchStatus(scenario.customer, scenario.order, 'completed'));
  return scenario;
}

export function patchStatus(user, order, status, fields) {
  return user.patch(`/orders/${order.id}/status`, { status, ...fields });
}

export function getOrder(user, order) {
  return requireSuccess(user.get(`/orders/${order.id}`));
}

export function postProblemReport(customer, order, fields, headers) {
  const body = { kind: 'fit', text: 'The waist is tight.', ...fields };
  return customer.post(`/orders/${order.id}/problem-reports`, body, headers);
}
