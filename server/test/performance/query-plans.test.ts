import { routes } from '@toile/contract';
import { beforeAll, expect, test } from 'vitest';

import { createEnvironment } from '../../../bench/environment.ts';
import { createRouteCaller } from '../../../bench/http-client.ts';
import { walkRoutes } from '../../../bench/route-walk.ts';

const PROFILE_COLLECTION_BYTES = 50_000_000;
/** The fake provider's records are not the product's, and `events` is read by a tailable cursor. */
const EXEMPT_COLLECTION_PATTERN = /\.(fake\w+|events)$/;

const calledRouteNames = new Set();
let operations;

beforeAll(async () => {
  await using environment = await createEnvironment({ itemCount: 400, customerCount: 50 });
  await using api = await environment.startApi();
  const { context, dataset } = environment;
  const { db } = context.database;
  const callRoute = createRouteCaller(api.origin);
  function recordCall(token, routeName, ...rest) {
    calledRouteNames.add(routeName);
    return callRoute(token, routeName, ...rest);
  }

  await db.createCollection('system.profile', { capped: true, size: PROFILE_COLLECTION_BYTES });
  await db.setProfilingLevel('all');
  await walkRoutes({
    callRoute: recordCall,
    context,
    designer: dataset.designers[0],
    customer: dataset.customers[0],
  });
  await db.setProfilingLevel('off');
  operations = await db
    .collection('system.profile')
    .find({ planSummary: { $exists: true }, ns: { $not: EXEMPT_COLLECTION_PATTERN } })
    .toArray();
});

function hasLimit({ command }) {
  return 'limit' in command || command.pipeline?.some((stage) => '$limit' in stage);
}

test('the profile covers every route', () => {
  expect([...calledRouteNames].toSorted()).toEqual(Object.keys(routes).toSorted());
});

test('the profile holds the query plans', () => {
  expect(operations.length).toBeGreaterThan(200);
});

test('no query scans a collection', () => {
  const scans = operations.filter(({ planSummary }) => planSummary.includes('COLLSCAN'));

  expect(scans.map(({ command }) => command)).toEqual([]);
});

test('no query sorts in memory without a limit', () => {
  const sorts = operations.filter((operation) => operation.hasSortStage && !hasLimit(operation));

  expect(sorts.map(({ command }) => command)).toEqual([]);
});
