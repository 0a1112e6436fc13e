import {
  type ErrorCode,
  type Order,
  type Page,
  type PaymentOutcome,
  addDays,
  toCalendarDate,
} from '@toile/contract';

import type { Preview } from '../preview.ts';
import type { Scenario } from '../scenario.ts';

function createScenario(
  state: string,
  show: Scenario['show'],
  overrides?: Partial<Scenario>,
): Scenario {
  return {
    screen: 'product-detail',
    state,
    account: 'customer',
    async show(preview) {
      await preview.pressButton('Maison Verte');
      await preview.pressButton('Emerald wrap gown');
      await preview.pressButton('Order');
      await show(preview);
    },
    ...overrides,
  };
}

function waitForSet(preview: Preview): Promise<void> {
  return preview.waitForText('Me, January');
}

async function fillCard(preview: Preview, number: string, expiry = '0460'): Promise<void> {
  await waitForSet(preview);
  await preview.pressButton(/^Pay /);
  await preview.fillField('Card number', number);
  await preview.fillField('Expiry', expiry);
  await preview.fillField('Security code', '123');
}

/** Without `code`, the connection drops. */
function createFailureScenario(state: string, text: string, code?: ErrorCode): Scenario {
  return createScenario(state, async (preview) => {
    await preview.failRequests('placeOrder', code);
    await fillCard(preview, '4000000000000002');
    await preview.pressButton(/^Pay /);
    await preview.waitForText(text);
  });
}

/** The connection drops, and the server then reports `outcome` for the payment. */
function createRecoveryScenario(
  state: string,
  text: string,
  getOutcome: (order: Order) => PaymentOutcome,
): Scenario {
  return createScenario(state, async (preview) => {
    await preview.failRequests('placeOrder');
    await preview.intercept('getPaymentOutcome', async (route) => {
      const response = await route.fetch({ url: new URL('/orders', route.request().url()).href });
      const { items } = (await response.json()) as Page<Order>;
      const order = items.find(({ product }) => product.name === 'Emerald wrap gown');
      await route.fulfill({ json: order && getOutcome(order) });
    });
    await fillCard(preview, '4242424242424242');
    await preview.pressButton(/^Pay /);
    await preview.waitForText(text);
  });
}

export const scenarios: Scenario[] = [
  createScenario('order', waitForSet),
  createScenario('order-loading', (preview) => preview.waitForSkeleton(), {
    setUp: (preview) => preview.holdRequests('listMeasurementSets'),
  }),
  createScenario('order-error', (preview) => preview.waitForText('Try again'), {
    setUp: (preview) => preview.failRequests('listMeasurementSets', 'internal_error'),
  }),
  createScenario('order-first', (preview) => preview.waitForText('Add measurements'), {
    account: 'newCustomer',
  }),
  createScenario('order-sets', (preview) => preview.pressButton(/^Measurements, /)),
  createScenario('order-incomplete-set', async (preview) => {
    await preview.pressButton(/^Measurements, /);
    await preview.findControl('radio', /^Mum/).click();
    await preview.waitForText("Add what's missing");
  }),
  createScenario('order-missed-date', async (preview) => {
    await preview.pressButton(/^Needed by/);
    await preview.fillField('Date picker', toCalendarDate(addDays(new Date(), 12)));
    await preview.fillField('Notes for the designer', "I'll wear it with a 5 cm heel.");
    await preview.scrollBy(1000);
  }),
  createScenario('order-offline', async (preview) => {
    await waitForSet(preview);
    await preview.goOffline();
  }),
  createScenario('card', (preview) => fillCard(preview, '5555555555554444')),
  createScenario('card-errors', async (preview) => {
    await fillCard(preview, '4242424242424241', '0121');
    await preview.waitForText('This card has expired');
  }),
  createScenario('card-paying', async (preview) => {
    await preview.holdRequests('placeOrder');
    await fillCard(preview, '4242424242424242');
    await preview.pressButton(/^Pay /);
  }),
  createScenario('card-offline', async (preview) => {
    await fillCard(preview, '4242424242424242');
    await preview.goOffline();
  }),
  createFailureScenario('card-declined', 'Payment was declined', 'payment_declined'),
  createScenario('card-price-changed', async (preview) => {
    await fillCard(preview, '4242424242424242');
    await preview.failRequests('placeOrder', 'price_changed');
    await preview.editResponse('getProduct', (product) => ({ ...product, priceMinor: 45_000 }));
    await preview.pressButton(/^Pay /);
    await preview.waitForText('The price has changed');
  }),
  createFailureScenario('card-unavailable', 'Payments are unavailable', 'payments_unavailable'),
  createFailureScenario('card-unknown-result', "We don't know yet if you've paid"),
  createRecoveryScenario('card-recovered', 'Your payment went through', (order) => ({
    status: 'approved',
    order,
  })),
  createRecoveryScenario('card-recovered-pending', 'Confirming payment', ({ id }) => ({
    status: 'pending',
    checkoutId: id,
  })),
];
