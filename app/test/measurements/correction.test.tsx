import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listSets } from './measurement-actions';
import { launchApp } from '../support/launch-app';
import { requestLog } from '../support/test-network';
import { createCustomer, createDesigner, createOrder, server } from '../support/test-server';
import { fillField, openTab, pressButton } from '../support/user-actions';

async function reviewWaistCorrection() {
  const customer = await createCustomer(server);
  const order = await createOrder(server, { designer: await createDesigner(server), customer });
  await launchApp({ user: customer });
  await openTab('Projects');
  await pressButton(/Emerald wrap gown/);
  await pressButton('Correct measurements');
  await fillField('Waist', '76');
  await pressButton('Review changes');
  await screen.findByLabelText('Waist, from 74 cm to 76 cm');
  return { customer, order };
}

test('a correction replaces the value on the order', async () => {
  const { customer, order } = await reviewWaistCorrection();

  await pressButton('Send correction');
  await screen.findByText(/^Correction sent/);

  const { body } = await customer.get(`/orders/${order.id}`);
  expect(body.measurementSnapshot.values).toEqual({ chest: 92, waist: 76, hips: 99 });
});

test('a correction updates the saved set too', async () => {
  const { customer } = await reviewWaistCorrection();
  await screen.findByLabelText('Update my saved set too');

  await pressButton('Send correction');

  await waitFor(async () => expect((await listSets(customer))[0].values.waist).toBe(76));
});

test('a correction does not change the saved set if the offer is turned off', async () => {
  const { customer } = await reviewWaistCorrection();
  await fireEvent(await screen.findByLabelText('Update my saved set too'), 'valueChange', false);

  await pressButton('Send correction');
  await screen.findByText(/^Correction sent/);

  expect(requestLog).not.toContainEqual(expect.stringMatching('PATCH /measurement-sets'));
  expect((await listSets(customer))[0].values.waist).toBe(74);
});
