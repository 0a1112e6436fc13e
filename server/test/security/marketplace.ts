import { beforeEach } from 'vitest';

import { LATE_RESULT_DELAY_MS } from '../../dev/fake-payment-provider.ts';
import {
  buildOrderFields,
  createCustomer,
  createDesigner,
  createOrder,
  postOrder,
  requireSuccess,
} from '../support/factories.ts';
import { DECLINED_LATE_CARD, postProblemReport } from '../support/order-helpers.ts';
import { readAllDocuments } from '../support/stored-data.ts';
import { advanceTimeAndRunJobs } from '../support/time-helpers.ts';
import { createTradingHistory } from '../support/trading-history.ts';

async function createMarketplace(server) {
  const history = await createTradingHistory(server);
  const { customer, designer, product } = history;
  const orderFields = await buildOrderFields(customer, product);
  const [paidOrder, shippedOrder] = await Promise.all(
    ['paid', 'shipped', 'completed'].map((status) =>
      createOrder(server, { customer, designer, status }),
    ),
  );
  const report = await requireSuccess(postProblemReport(customer, shippedOrder));
  const { checkoutId } = await requireSuccess(
    postOrder(customer, { ...orderFields, card: DECLINED_LATE_CARD }),
  );
  await advanceTimeAndRunJobs(server, LATE_RESULT_DELAY_MS);

  const newUser = await createCustomer(server);
  await requireSuccess(newUser.post('/auth/codes', { email: newUser.email }));
  return {
    ...history,
    orderFields,
    paidOrder,
    shippedOrder,
    report,
    checkoutId,
    newUser,
    signInCode: await server.getSignInCode(newUser.email),
    // Has a store, so that `store_required` cannot hide a missing ownership check.
    otherDesigner: await createDesigner(server),
  };
}

/** Gives each test the same users and documents. They are created once, and restored afterwards. */
export function setUpMarketplace(server) {
  const marketplace = {};
  let documentsByCollectionName;

  beforeEach(async () => {
    if (!documentsByCollectionName) {
      Object.assign(marketplace, await createMarketplace(server));
      documentsByCollectionName = await readAllDocuments(server);
      return;
    }
    server.clock.advanceBy(LATE_RESULT_DELAY_MS);
    await Promise.all(
      Object.entries(documentsByCollectionName)
        .filter(([, documents]) => documents.length > 0)
        .map(([name, documents]) => server.database.db.collection(name).insertMany(documents)),
    );
  });
  return marketplace;
}
