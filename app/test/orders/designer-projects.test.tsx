import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { addDays } from '@toile/contract';

import { openDesignerProject, prepareOrder } from './order-setup';
import { toLocalCalendarDate } from '../../src/features/formatting/dates';
import { launchApp } from '../support/launch-app';
import { createOrder, createProduct, requireSuccess, server } from '../support/test-server';
import { fillField, openTab, pressButton, pressControl } from '../support/user-actions';

test('a progress update appears on the timeline', async () => {
  const { designer } = await prepareOrder({ status: 'in_progress' });
  await openDesignerProject(designer);

  await pressButton('Add an update');
  await fillField('Note', 'The bodice is pinned.');
  await pressButton('Add update');

  expect(await screen.findByText('The bodice is pinned.')).toBeOnTheScreen();
});

test('the designer sees what a correction changed, in either unit', async () => {
  const { designer, customer, order } = await prepareOrder();
  const correction = { unit: 'cm', values: { chest: 92, waist: 76.2, hips: 99 } };
  await requireSuccess(customer.put(`/orders/${order.id}/measurements`, correction));
  await openDesignerProject(designer);
  await screen.findByText('was 74 cm');

  await pressControl('radio', 'in');

  expect(await screen.findByText('30 in')).toBeOnTheScreen();
});

test('the designer sees the fee and the earnings of an order', async () => {
  const { designer } = await prepareOrder({ priceMinor: 10_005 });

  await openDesignerProject(designer);

  expect(await screen.findByLabelText('Toile fee (10%), -$10.01')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your earnings, $90.04')).toBeOnTheScreen();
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

test('All projects opens on All when no recent project is active', async () => {
  const { designer } = await prepareOrder({ status: 'completed' });
  await launchApp({ user: designer });

  await pressButton('See all');

  expect(await screen.findByRole('radio', { name: 'All' })).toBeChecked();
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

  await openDesignerProject(designer);

  await screen.findByText('This customer has left Toile');
  expect(screen.queryByRole('button', { name: /^Chat with/ })).not.toBeOnTheScreen();
});
