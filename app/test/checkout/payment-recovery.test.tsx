import { describe, expect, test } from '@jest/globals';
import { cleanup, screen } from '@testing-library/react-native';

import {
  DECLINED_CARD_NUMBER,
  fillAddress,
  fillCard,
  listChargedAmounts,
  listOrders,
  openProduct,
  payByCard,
  restartOnProduct,
  waitForOrder,
} from './checkout-helpers';
import { getCacheStorageKey } from '../../src/api/cache-persistence';
import { launchApp } from '../support/launch-app';
import { readStoredText } from '../support/test-device';
import { failRequests, interceptRequests, loseResponses } from '../support/test-network';
import { fillField, pressButton, signOut } from '../support/user-actions';

/** The app cannot learn the result either until `restoreNetwork` is called. */
async function payWithoutResponse(interceptOrder, cardNumber) {
  const fixture = await openProduct();
  await fillAddress();
  const restoreOrders = interceptOrder('POST /orders');
  const restoreOutcomes = failRequests('GET /payment-outcomes');
  await payByCard(cardNumber);
  await screen.findByText("We don't know yet if you've paid");
  function restoreNetwork() {
    restoreOrders();
    restoreOutcomes();
  }
  return { ...fixture, restoreOrders, restoreNetwork };
}

describe('a payment without a response', () => {
  test('has its key in storage before the request is sent', async () => {
    const { device } = await openProduct();
    await fillAddress();
    let sentRequest;
    interceptRequests('POST /orders', (forward, { headers }) => {
      sentRequest = { key: headers['idempotency-key'], storedText: readStoredText(device) };
      return forward();
    });

    await payByCard();

    await screen.findByRole('heading', { name: 'Project' });
    expect(sentRequest.storedText).toContain(sentRequest.key);
  });

  test('is stored without its card', async () => {
    const { device } = await payWithoutResponse(failRequests, '5555 5555 5555 4444');

    expect(readStoredText(device)).toMatch('14 Alder Street');
    expect(readStoredText(device)).not.toMatch(/5555 ?5555|securityCode/);
  });

  test('is erased at sign-out', async () => {
    const { device } = await payWithoutResponse(failRequests);
    await launchApp({ device });

    await signOut();

    await screen.findByRole('button', { name: 'Sign up' });
    expect(readStoredText(device)).not.toMatch('14 Alder Street');
  });

  test('is charged once when it is tried again', async () => {
    const { customer, restoreOrders } = await payWithoutResponse(loseResponses);
    restoreOrders();

    await pressButton('Try again');

    await waitForOrder(customer);
    expect(await listChargedAmounts(customer)).toEqual([10_000]);
  });

  test('is not charged again after a price edit and a restart', async () => {
    const { customer, designer, product, device, restoreOrders } =
      await payWithoutResponse(loseResponses);
    restoreOrders();
    await designer.patch(`/products/${product.id}`, { priceMinor: 12_000 });
    await restartOnProduct(device);
    await pressButton('Order');
    await screen.findByRole('button', { name: 'Pay $120.00' });

    await payByCard();

    await screen.findByRole('button', { name: 'Try again' });
    expect(await listChargedAmounts(customer)).toEqual([10_000]);
  });

  test('is shown as paid after the query cache is discarded', async () => {
    const { customer, device, restoreNetwork } = await payWithoutResponse(loseResponses);
    restoreNetwork();
    await cleanup();
    await device.storage.removeItem(getCacheStorageKey(customer.id));

    await restartOnProduct(device);
    await pressButton('Order');

    expect(await screen.findByText('Your payment went through')).toBeOnTheScreen();
  });

  test('that went through does not prevent a second order', async () => {
    const { customer, device, restoreNetwork } = await payWithoutResponse(loseResponses);
    restoreNetwork();
    await restartOnProduct(device);
    await pressButton('Order');

    await pressButton('Order another');
    await payByCard();

    await waitForOrder(customer);
    expect(await listChargedAmounts(customer)).toEqual([10_000, 10_000]);
  });

  test('that was declined can be paid with another card', async () => {
    const { customer } = await openProduct();
    await fillAddress();
    const restoreOrders = loseResponses('POST /orders');
    await payByCard(DECLINED_CARD_NUMBER);
    await screen.findByText('Payment was declined');
    restoreOrders();

    await fillCard();
    await pressButton('Try again');

    expect((await waitForOrder(customer)).status).toBe('paid');
  });

  test('that arrives after the edited order is not charged', async () => {
    let sendDelayedRequest;
    const delayRequests = (pattern) =>
      interceptRequests(pattern, (forward) => {
        sendDelayedRequest = forward;
        return Promise.reject(new TypeError('Network request failed'));
      });
    const { customer, device, restoreNetwork } = await payWithoutResponse(delayRequests);
    restoreNetwork();
    await restartOnProduct(device);
    await pressButton('Order');
    await fillField('Delivery address', '3 Rue Verte, Lyon');
    await payByCard();
    await waitForOrder(customer);

    await sendDelayedRequest();

    expect(await listOrders(customer)).toMatchObject([{ address: '3 Rue Verte, Lyon' }]);
  });
});
