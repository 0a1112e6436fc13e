import { pino } from 'pino';
import { expect, test, vi } from 'vitest';

import { postOrder } from '../support/factories.ts';
import { prepareCheckout } from '../support/order-helpers.ts';
import { readAllDocuments } from '../support/stored-data.ts';
import { setUpTestServer } from '../support/test-server.ts';

const logLines = [];
const server = setUpTestServer(() => ({
  logger: pino({ level: 'trace' }, { write: (line) => logLines.push(line) }),
}));

const CARD_DATA_PATTERN = /4242424242424242|securityCode/;

test('no collection stores card data', async () => {
  const { customer, orderFields } = await prepareCheckout(server);

  await postOrder(customer, orderFields);

  expect(JSON.stringify(await readAllDocuments(server))).not.toMatch(CARD_DATA_PATTERN);
});

test('a provider error that contains the card is logged without it', async () => {
  const { customer, orderFields } = await prepareCheckout(server);
  vi.spyOn(server.paymentProvider, 'confirmPayment').mockImplementationOnce(async (input) => {
    throw Object.assign(new Error(`Request failed: ${JSON.stringify(input)}`), { input });
  });

  await postOrder(customer, orderFields);

  expect(logLines.join('')).toContain('"methodName":"confirmPayment"');
  expect(logLines.join('')).not.toMatch(CARD_DATA_PATTERN);
});
