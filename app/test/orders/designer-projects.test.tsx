import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { addDays, toCalendarDate } from '@toile/contract';

import { prepareOrder, prepareReportedOrder } from './order-setup';
import { toLocalCalendarDate } from '../../src/features/formatting/dates';
import { launchApp } from '../support/launch-app';
import { createOrder, createProduct, requireSuccess, server } from '../support/test-server';
import { fillField, openTab, pressButton, pressControl } from '../support/user-actions';

async function openProject(designer) {
  await launchApp({ user: designer });
  await pressButton(/Emerald wrap gown/);
}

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
  await openProject(designer);

  await pressButton('Update status');
  await pressControl('radio', /Amara gets \$100.00 back/);
  await pressButton('Cancel and refund');

  expect(await screen.findByText('$100.00 was refunded to Amara.')).toBeOnTheScreen();
});

test('a tracking note given on shipping appears on the timeline', async () => {
  const { designer } = await prepareOrder({ status: 'ready' });
  await openProject(designer);

  await pressButton('Update status');
  await fillField('Tracking note', 'DHL 4471 2290');
  await pressButton('Confirm');

  expect(await screen.findByText('DHL 4471 2290')).toBeOnTheScreen();
});

test('a progress update appears on the timeline', async () => {
  const { designer } = await prepareOrder({ status: 'in_progress' });
  await openProject(designer);

  await pressButton('Add an update');
  await fillField('Note', 'The bodice is pinned.');
  await pressButton('Add update');

  expect(await screen.findByText('The bodice is pinned.')).toBeOnTheScreen();
});

test('the designer sees what a correction changed, in either unit', async () => {
  const { designer, customer, order } = await prepareOrder();
  const correction = { unit: 'cm', values: { chest: 92, waist: 76.2, hips: 99 } };
  await requireSuccess(customer.put(`/orders/${order.id}/measurements`, correction));
  await openProject(designer);
  await screen.findByText('was 74 cm');

  await pressControl('radio', 'in');

  expect(await screen.findByText('30 in')).toBeOnTheScreen();
});

test('the designer sees the fee and the earnings of an order', async () => {
  const { designer } = await prepareOrder({ priceMinor: 10_005 });

  await openProject(designer);

  expect(await screen.findByLabelText('Toile fee (10%), -$10.01')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your earnings, $90.04')).toBeOnTheScreen();
});

test('an open report disables completing, and the sheet says why', async () => {
  const { designer } = await prepareReportedOrder();
  await launchApp({ user: designer });

  await pressButton('Shipped, update status');

  expect(await screen.findByText('A problem report is open')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
});

test("the designer's answer appears on the report", async () => {
  const { designer } = await prepareReportedOrder();
  await openProject(designer);

  await pressButton('Answer');
  await fillField('What you will do', "I'll let it out.");
  await pressButton('Send answer');

  expect(await screen.findByText("I'll let it out.")).toBeOnTheScreen();
});

test('All projects lists a late project first and marks it', async () => {
  const { designer, order } = await prepareOrder({ status: 'confirmed' });
  const product = await createProduct(designer, { name: 'Gold slip dress' });
  await createOrder(server, { designer, product });
  const dueDate = toLocalCalendarDate(addDays(new Date(), -2));
  await server.updateDocuments('orders', { _id: order.id }, { $set: { dueDate } });
  await launchApp({ user: designer });

  await pressButton('See all');

  await screen.findByText('Soonest due first');
  const [firstRow] = await screen.findAllByRole('button', { name: /Amara/ });
  expect(firstRow).toHaveTextContent(/Emerald wrap gown.*2 days late/);
});

test('All projects filters by status', async () => {
  const { designer } = await prepareOrder({ status: 'completed' });
  const product = await createProduct(designer, { name: 'Gold slip dress' });
  await createOrder(server, { designer, product });
  await launchApp({ user: designer });
  await pressButton('See all');

  await pressControl('radio', 'Completed');

  expect(await screen.findByText('Emerald wrap gown')).toBeOnTheScreen();
  expect(screen.queryByText('Gold slip dress')).not.toBeOnTheScreen();
});

test("a designer in customer mode gets the designer's view of a sale", async () => {
  const { designer, order } = await prepareOrder();
  const body = { type: 'question', subject: 'About the fee', body: 'Why?', orderId: order.id };
  await requireSuccess(designer.post('/tickets', body));
  await launchApp({ user: designer, mode: 'customer' });
  await openTab('Account');
  await pressButton('My tickets');
  await pressButton(/About the fee/);

  await pressButton('View project');

  expect(await screen.findByRole('button', { name: 'Update status' })).toBeOnTheScreen();
});

test('the project of a deleted customer offers no chat', async () => {
  const { designer, customer } = await prepareOrder({ status: 'completed' });
  await requireSuccess(customer.delete('/me'));

  await openProject(designer);

  await screen.findByText('This customer has left Toile');
  expect(screen.queryByRole('button', { name: /^Chat with/ })).not.toBeOnTheScreen();
});
