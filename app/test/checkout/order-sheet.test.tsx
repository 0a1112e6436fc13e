import { expect, test } from '@jest/globals';
import { cleanup, fireEvent, screen } from '@testing-library/react-native';
import { addDays, toCalendarDate } from '@toile/contract';

import {
  fillAddress,
  openProduct,
  payByCard,
  restartOnProduct,
  waitForOrder,
} from './checkout-helpers';
import { launchApp } from '../support/launch-app';
import { failRequests } from '../support/test-network';
import { createOrder, server } from '../support/test-server';
import { fillField, pressButton, pressControl } from '../support/user-actions';

test('the chosen fabric is priced and ordered', async () => {
  const variants = [
    { name: 'Linen', extraPriceMinor: 0 },
    { name: 'Velvet', extraPriceMinor: 4000 },
  ];
  const { customer } = await openProduct({ variants });

  await pressControl('radio', /Velvet/);
  await fillAddress();
  await payByCard();

  const order = await waitForOrder(customer);
  expect(order).toMatchObject({ variant: { name: 'Velvet' }, amountMinor: 14_000 });
});

test('a date that the lead time misses is warned before paying', async () => {
  await openProduct({ leadDays: 21 });
  await pressButton('Order');

  await pressButton(/^Needed by/);
  const neededDate = toCalendarDate(addDays(new Date(), 10));
  await fireEvent.changeText(screen.getByLabelText('Date picker'), neededDate);

  expect(await screen.findByText(/11 days after you need it/)).toBeOnTheScreen();
});

test('the needed-by date keeps its calendar day', async () => {
  const { customer } = await openProduct();
  await fillAddress();

  await pressButton(/^Needed by/);
  await fireEvent.changeText(screen.getByLabelText('Date picker'), '2057-06-12');
  await screen.findByText('12 June 2057');
  await payByCard();

  expect((await waitForOrder(customer)).requestedDeliveryDate).toBe('2057-06-12');
});

test('adding measurements returns with the new set selected and the address kept', async () => {
  await openProduct({ requiredMeasurementKeys: ['waist'] });
  await fillAddress();

  await pressButton(/^Measurements, Me/);
  await pressButton('Add measurements');
  await fillField('Waist', '88');
  await pressButton('Review');
  await fillField('Set name', 'Mum');
  await pressButton('Save measurements');

  expect(await screen.findByRole('button', { name: /^Measurements, Mum/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Delivery address')).toHaveDisplayValue(/14 Alder Street/);
});

test('an incomplete set is guided through only what it lacks', async () => {
  await openProduct({ requiredMeasurementKeys: ['chest', 'waist', 'neck'] });
  await pressButton('Order');

  await pressButton("Add what's missing");
  await screen.findByText('1 of 1');
  await fillField('Neck', '34');
  await pressButton('Review');
  await pressButton('Save measurements');

  expect(await screen.findByText('Has all 3 this piece needs')).toBeOnTheScreen();
});

test("the set's length is asked again and replaced for this order", async () => {
  const { customer } = await openProduct(
    { requiredMeasurementKeys: ['length'] },
    { values: { length: 140 } },
  );
  await fillAddress();

  await fireEvent.changeText(await screen.findByDisplayValue('140'), '132');
  await payByCard();

  expect((await waitForOrder(customer)).measurementSnapshot.values.length).toBe(132);
});

test('the address of the last order is prefilled', async () => {
  const { customer, designer } = await openProduct();
  await createOrder(server, { designer, customer, address: '3 Rue Verte, Lyon' });

  await pressButton('Order');

  expect(await screen.findByDisplayValue('3 Rue Verte, Lyon')).toBeOnTheScreen();
});

test('a user cannot order from the store that they opened on another phone', async () => {
  const { designer } = await openProduct();
  const device = await launchApp({ user: designer, mode: 'customer' });
  await cleanup();
  const storedUser = JSON.parse(await device.storage.getItem('session.user'));
  await device.storage.setItem('session.user', JSON.stringify({ ...storedUser, storeId: null }));
  failRequests(/^GET \/me$/);
  await restartOnProduct(device);

  await pressButton('Order');

  expect(await screen.findByText("You can't order from your own store.")).toBeOnTheScreen();
});

test('leaving the product with a typed order asks first', async () => {
  await openProduct();
  await fillAddress();

  await pressButton('Close');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
