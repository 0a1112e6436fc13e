import { expect, test } from 'vitest';

import { createCustomer, postOrder, requireSuccess } from '../support/factories.ts';
import { failNextCall } from '../support/fault-injection.ts';
import {
  APPROVED_LATE_CARD,
  patchStatus,
  postProblemReport,
  prepareCheckout,
  prepareOrder,
  prepareReleasedOrder,
} from '../support/order-helpers.ts';
import { setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const ROLES = ['customer', 'designer'];

function getDeletionCheck(user) {
  return requireSuccess(user.get('/me/deletion-check'));
}

test('a new account has no blocker and forfeits nothing', async () => {
  const customer = await createCustomer(server);

  expect(await getDeletionCheck(customer)).toEqual({ blockers: [], forfeitedBalance: null });
});

test.each(ROLES)('an active order blocks its %s', async (role) => {
  const parties = await prepareOrder(server, { status: 'shipped' });

  expect((await getDeletionCheck(parties[role])).blockers).toEqual(['open_order']);
});

test.each(ROLES)('an open report on a completed order blocks its %s', async (role) => {
  const parties = await prepareOrder(server, { status: 'completed', priceMinor: 500 });
  await requireSuccess(postProblemReport(parties.customer, parties.order));

  expect((await getDeletionCheck(parties[role])).blockers).toEqual(['open_problem_report']);
});

test.each(ROLES)('a pending checkout blocks its %s', async (role) => {
  const parties = await prepareCheckout(server);
  await postOrder(parties.customer, { ...parties.orderFields, card: APPROVED_LATE_CARD });

  expect((await getDeletionCheck(parties[role])).blockers).toEqual(['pending_checkout']);
});

test.each(ROLES)('the pending refund of an order blocks its %s', async (role) => {
  const parties = await prepareOrder(server);
  failNextCall(server.paymentProvider, 'refundPayment');
  await requireSuccess(patchStatus(parties.customer, parties.order, 'cancelled'));

  expect((await getDeletionCheck(parties[role])).blockers).toEqual(['pending_refund']);
});

test.each(ROLES)('the pending refund of a declined checkout blocks its %s', async (role) => {
  const parties = await prepareCheckout(server);
  await postOrder(parties.customer, { ...parties.orderFields, card: APPROVED_LATE_CARD });
  const lateApproval = { status: 'declined', refundStatus: 'pending' };
  await server.database.checkouts.updateMany({}, { $set: lateApproval });

  expect((await getDeletionCheck(parties[role])).blockers).toEqual(['pending_refund']);
});

test('a withdrawable balance blocks the designer', async () => {
  const { designer } = await prepareReleasedOrder(server);

  expect(await getDeletionCheck(designer)).toEqual({
    blockers: ['withdrawable_balance'],
    forfeitedBalance: null,
  });
});

test('a pending withdrawal blocks the designer', async () => {
  const { designer } = await prepareReleasedOrder(server);
  await requireSuccess(designer.post('/withdrawals', { amountMinor: 9000 }));

  expect((await getDeletionCheck(designer)).blockers).toEqual(['pending_withdrawal']);
});

test('a balance below the minimum withdrawal is named as forfeited', async () => {
  const { designer } = await prepareReleasedOrder(server, { priceMinor: 1110 });

  expect(await getDeletionCheck(designer)).toEqual({
    blockers: [],
    forfeitedBalance: { amountMinor: 999, currency: 'USD' },
  });
});

test('a refused deletion names its blocker', async () => {
  const { customer } = await prepareOrder(server);

  expect((await customer.delete('/me')).error).toEqual({
    code: 'account_deletion_blocked',
    message: 'Deletion is blocked by open_order',
  });
});

test('a refused deletion leaves the user unchanged', async () => {
  const { customer } = await prepareOrder(server);
  const user = await server.database.users.findOne({ _id: customer.id });

  await customer.delete('/me');

  expect(await server.database.users.findOne({ _id: customer.id })).toEqual(user);
});
