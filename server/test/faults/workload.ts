import { randomInt } from 'node:crypto';

import { createApiClient } from '../support/api-client.ts';
import {
  buildOrderFields,
  createCustomer,
  createDesigner,
  createMeasurementSet,
  createProduct,
} from '../support/factories.ts';
import { createMany } from '../support/list-helpers.ts';

const STORE_COUNT = 5;
const CONCURRENT_TASK_COUNT = 16;

/** One purchase for each customer in each round. No customer buys a product twice. */
export async function createPurchaseRounds(cluster, { roundCount, customerCount }) {
  // Only the process that sent a sign-in code can return it.
  const [setupProcess] = cluster.apiProcesses;
  const connectToCluster = (user) => ({ ...user, ...createApiClient(cluster, user.token) });
  const designers = await createMany(STORE_COUNT, async () =>
    connectToCluster(await createDesigner(setupProcess)),
  );
  const productRecords = await createMany(roundCount, async (index) => {
    const designer = designers[index % STORE_COUNT];
    return { designer, product: await createProduct(designer) };
  });
  const customerRecords = await createMany(customerCount, async () => {
    const customer = connectToCluster(await createCustomer(setupProcess));
    return { customer, measurementSetId: (await createMeasurementSet(customer)).id };
  });

  return createMany(roundCount, (roundIndex) =>
    createMany(customerCount, async (customerIndex) => {
      const { customer, measurementSetId } = customerRecords[customerIndex];
      const { designer, product } = productRecords[(roundIndex + customerIndex) % roundCount];
      const orderFields = await buildOrderFields(customer, product, { measurementSetId });
      return { index: roundIndex * customerCount + customerIndex, customer, designer, orderFields };
    }),
  );
}

/** Runs `runTask` on each item, and `injectFault` at a random item while other tasks are running. */
export async function runRound(items, runTask, injectFault) {
  const faultIndex = randomInt(CONCURRENT_TASK_COUNT, items.length);
  const faultTrigger = Promise.withResolvers();
  const entries = items.entries();
  const workersPromise = createMany(CONCURRENT_TASK_COUNT, async () => {
    for (const [index, item] of entries) {
      if (index === faultIndex) faultTrigger.resolve();
      await runTask(item);
    }
  }).finally(faultTrigger.resolve);
  // Both settle first, so that a failure leaves no process starting during the cleanup.
  const results = await Promise.allSettled([
    workersPromise,
    faultTrigger.promise.then(injectFault),
  ]);
  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}
