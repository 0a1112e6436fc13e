import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { fillAddress, payByCard, waitForOrder } from './checkout-helpers';
import { TEST_CARD_NUMBERS } from '../../../server/dev/fake-payment-provider.ts';
import { launchApp } from '../support/launch-app';
import {
  APPROVED_CARD,
  buildOrderFields,
  createCustomer,
  createDesigner,
  createProduct,
  postOrder,
  requireSuccess,
  server,
} from '../support/test-server';
import { openTab, pressButton } from '../support/user-actions';

/** Opens the product from the row of a declined order in Velvet, its second fabric. */
async function openDeclinedOrder() {
  const customer = await createCustomer(server);
  const product = await createProduct(await createDesigner(server), {
    variants: [
      { name: 'Linen', extraPriceMinor: 0 },
      { name: 'Velvet', extraPriceMinor: 4000 },
    ],
  });
  const fields = await buildOrderFields(customer, product, {
    variantId: product.variants[1].id,
    expectedAmountMinor: 14_000,
    card: { ...APPROVED_CARD, number: TEST_CARD_NUMBERS.declinedLate },
  });
  await requireSuccess(postOrder(customer, fields));
  await server.advanceClock(60_000);
  await server.runJobs();
  await launchApp({ user: customer });
  await openTab(/^Projects/);
  await pressButton(/Order again/);
  return customer;
}

test("Order again selects the declined order's fabric", async () => {
  await openDeclinedOrder();

  expect(await screen.findByRole('radio', { name: /Velvet/ })).toBeChecked();
});

test('paying again dismisses the declined checkout', async () => {
  const customer = await openDeclinedOrder();
  await fillAddress();

  await payByCard();

  await waitForOrder(customer);
  await waitFor(async () => expect((await customer.get('/checkouts')).body.items).toEqual([]));
});
