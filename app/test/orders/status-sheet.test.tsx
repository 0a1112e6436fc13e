import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, toCalendarDate } from '@toile/contract';

import { openDesignerProject, prepareOrder, prepareReportedOrder } from './order-setup';
import { toLocalCalendarDate } from '../../src/features/formatting/dates';
import { launchApp } from '../support/launch-app';
import { dropSockets, holdResponses, interceptRequests } from '../support/test-network';
import { advanceOrder, requireSuccess, server } from '../support/test-server';
import { fillField, openTab, pressButton, pressControl } from '../support/user-actions';

async function confirmStatusChange(newChipName) {
  await pressButton('Confirm');
  await screen.findByRole('button', { name: newChipName });
}

test('acceptance 9: the chip of a paid order offers only Confirmed and Cancelled', async () => {
  const { designer } = await prepareOrder();
  await launchApp({ user: designer });

  await pressButton('Paid, update status');

  const options = await screen.findAllByRole('radio');
  expect(options).toHaveLength(2);
  expect(options[0]).toHaveTextContent(/^Confirmed/);
  expect(options[1]).toHaveTextContent(/^Cancelled/);
});

test("acceptance 9: choosing Confirmed adds it to the customer's timeline", async () => {
  const { designer, customer } = await prepareOrder();
  await launchApp({ user: designer });

  await pressButton('Paid, update status');
  await pressControl('radio', /^Confirmed/);
  await confirmStatusChange('Confirmed, update status');

  await launchApp({ user: customer });
  await openTab(/^Projects/);
  await pressButton(/Emerald wrap gown/);
  expect(await screen.findByLabelText(/^Confirmed, \d/)).toBeOnTheScreen();
});

test('confirming saves the due date that the designer picked', async () => {
  const { designer, order } = await prepareOrder();
  const dueDate = toCalendarDate(addDays(new Date(), 40));
  await launchApp({ user: designer });

  await pressButton('Paid, update status');
  await pressButton(/^Due date/);
  await fireEvent.changeText(await screen.findByLabelText('Date picker'), dueDate);
  await confirmStatusChange('Confirmed, update status');

  expect((await designer.get(`/orders/${order.id}`)).body.dueDate).toBe(dueDate);
});

test('an order whose due date has passed is confirmed as due today', async () => {
  const { designer, order } = await prepareOrder();
  await server.updateDocuments('orders', {}, { $set: { dueDate: '2020-01-01' } });
  await launchApp({ user: designer });
  await pressButton('Paid, update status');

  await confirmStatusChange('Confirmed, update status');

  const { body } = await designer.get(`/orders/${order.id}`);
  expect(body.dueDate).toBe(toLocalCalendarDate(new Date()));
});

test('cancelling from the sheet refunds the customer', async () => {
  const { designer } = await prepareOrder();
  await openDesignerProject(designer);

  await pressButton('Update status');
  await pressControl('radio', /Amara gets \$100.00 back/);
  await pressButton('Cancel and refund');

  expect(await screen.findByText('$100.00 was refunded to Amara.')).toBeOnTheScreen();
});

test('a tracking note given on shipping appears on the timeline', async () => {
  const { designer } = await prepareOrder({ status: 'ready' });
  await openDesignerProject(designer);

  await pressButton('Update status');
  await fillField('Tracking note', 'DHL 4471 2290');
  await pressButton('Confirm');

  expect(await screen.findByText('DHL 4471 2290')).toBeOnTheScreen();
});

test('changing the status from a list removes the unseen mark', async () => {
  const { designer } = await prepareOrder();
  await launchApp({ user: designer });
  await screen.findByLabelText('Updated');
  await pressButton('Paid, update status');

  await confirmStatusChange('Confirmed, update status');

  await waitFor(() => expect(screen.queryByLabelText('Updated')).not.toBeOnTheScreen());
});

test('the sheet says that completing an order delays its payout', async () => {
  const { designer } = await prepareOrder({ status: 'shipped' });
  await server.updateDocuments('orders', {}, { $set: { dueDate: '2057-06-10' } });
  await launchApp({ user: designer });

  await pressButton('Shipped, update status');

  expect(await screen.findByText(/paid out from 24 June 2057/)).toBeOnTheScreen();
});

test('an open report disables completing, and the sheet says why', async () => {
  const { designer } = await prepareReportedOrder();
  await launchApp({ user: designer });

  await pressButton('Shipped, update status');

  expect(await screen.findByText('A problem report is open')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test('a refused change replaces the options with those of the current status', async () => {
  const { designer, order } = await prepareOrder();
  dropSockets();
  const releaseResponses = holdResponses('GET /orders/');
  await launchApp({ user: designer });
  await pressButton('Paid, update status');
  await advanceOrder(designer, order, 'in_progress');

  await pressButton('Confirm');
  await screen.findByText('This project has moved on');
  releaseResponses();

  expect(await screen.findByRole('radio', { name: /^Ready/ })).not.toBeChecked();
});

test('a change that fails after a tap outside the sheet shows its error', async () => {
  const { designer } = await prepareOrder();
  const { promise: response, reject: rejectResponse } = Promise.withResolvers();
  interceptRequests('PATCH /orders/', () => response);
  await launchApp({ user: designer });
  await pressButton('Paid, update status');
  await pressButton('Confirm');
  await screen.findByRole('button', { name: 'Confirm', busy: true });

  await pressButton('Close');
  rejectResponse(new TypeError('Network request failed'));

  expect(await screen.findByText("Couldn't connect")).toBeOnTheScreen();
});

test('the open sheet reports that the customer cancelled', async () => {
  const { designer, customer, order } = await prepareOrder();
  await launchApp({ user: designer });
  await pressButton('Paid, update status');

  await requireSuccess(customer.patch(`/orders/${order.id}/status`, { status: 'cancelled' }));

  expect(await screen.findByText('Amara cancelled it and gets a refund.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('offline, the status chip is not a button', async () => {
  const { designer } = await prepareOrder();
  const device = await launchApp({ user: designer });
  await screen.findByRole('button', { name: 'Paid, update status' });

  await device.goOffline();

  expect(screen.queryByRole('button', { name: 'Paid, update status' })).not.toBeOnTheScreen();
});
