import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import {
  openCustomerProject,
  openDesignerProject,
  prepareOrder,
  prepareReportedOrder,
} from './order-setup';
import { requireSuccess, server } from '../support/test-server';
import { fillField, pressButton, pressControl } from '../support/user-actions';

test('an overdue project offers a report at its top', async () => {
  const { customer } = await prepareOrder({ status: 'in_progress' });
  await server.updateDocuments('orders', {}, { $set: { dueDate: '2020-01-01' } });

  await openCustomerProject(customer);

  expect(await screen.findByText('Running late')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Report a problem' })).toBeOnTheScreen();
});

test('a reported fit problem appears on the project with its photo', async () => {
  const { customer } = await prepareOrder({ status: 'shipped' });
  await openCustomerProject(customer);

  await pressButton('Report a problem');
  await pressControl('radio', "It doesn't fit");
  await fillField('Details', 'The waist is tight.');
  await pressButton('Add photos');
  await pressButton('Choose from library');
  await screen.findByRole('button', { name: 'Photo 1' });
  await pressButton('Send report');

  await screen.findByText('Waiting for Maison Verte to answer.');
  expect(screen.getByText('The waist is tight.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Photo/ })).toBeOnTheScreen();
});

test('a fit report opens the saved set for correction', async () => {
  const { customer } = await prepareReportedOrder();
  await openCustomerProject(customer);

  await pressButton('Correct your saved measurements');

  expect(await screen.findByDisplayValue('74')).toBeOnTheScreen();
});

test('a fit report does not offer to correct a deleted set', async () => {
  const { customer, order } = await prepareReportedOrder();
  await requireSuccess(customer.delete(`/measurement-sets/${order.measurementSetId}`));

  await openCustomerProject(customer);

  await screen.findByText('The waist is tight.');
  await waitFor(() => expect(screen.queryByText(/^Correct your saved/)).not.toBeOnTheScreen());
});

test('the customer closes a fit report after reading the answer', async () => {
  const { customer, designer, reportPath } = await prepareReportedOrder();
  await requireSuccess(designer.put(`${reportPath}/response`, { text: "I'll let it out." }));
  await openCustomerProject(customer);
  await screen.findByText("I'll let it out.");

  await pressButton('Close report');
  await pressButton("Yes, it's solved");

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('escalating a report opens a ticket about the order', async () => {
  const { customer } = await prepareReportedOrder();
  await openCustomerProject(customer);

  await pressButton('Ask Toile to step in');
  await pressButton('Send to support');

  await screen.findByText(/^Sent to Toile support/);
  expect((await customer.get('/tickets')).body.items).toMatchObject([
    { subject: 'Fit problem: Emerald wrap gown' },
  ]);
});

test("the designer's answer appears on the report", async () => {
  const { designer } = await prepareReportedOrder();
  await openDesignerProject(designer);

  await pressButton('Answer');
  await fillField('What you will do', "I'll let it out.");
  await pressButton('Send answer');

  expect(await screen.findByText("I'll let it out.")).toBeOnTheScreen();
});

test('offline, the writes of a shipped project with a report are disabled', async () => {
  const { customer } = await prepareReportedOrder();
  const device = await openCustomerProject(customer);

  await device.goOffline();

  expect(screen.getByRole('button', { name: 'Confirm receipt' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Close report' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Ask Toile to step in' })).toBeDisabled();
});
