import { routes } from '@toile/contract';
import { expect, test } from 'vitest';

import { setUpMarketplace } from './marketplace.ts';
import { ROUTE_CASES, listRouteNames } from './route-cases.ts';
import { READ_ROUTE_NAMES, ROUTE_NAMES, WRITE_ROUTE_NAMES, callRoute } from './route-requests.ts';
import { createApiClient } from '../support/api-client.ts';
import { readAllDocuments } from '../support/stored-data.ts';
import { setUpTestServer } from '../support/test-server.ts';
import {
  CLIENT_DETAILS,
  CUSTOMER_DETAILS,
  DESIGNER_DETAILS,
  findDetails,
  listDetails,
} from '../support/trading-history.ts';

/** These name the other user's resource in a body field, or need an order from the store. */
const REFUSAL_CODES = {
  createPost: 'validation_failed',
  createProduct: 'validation_failed',
  updateCurrentUser: 'validation_failed',
  saveReview: 'completed_order_required',
};

const server = setUpTestServer();
const marketplace = setUpMarketplace(server);

function callRouteAs(callerName, routeName) {
  const input = ROUTE_CASES[routeName].buildInput(marketplace, server);
  return callRoute(server, routeName, marketplace[callerName]?.token, input);
}

/** Every route's response body. The reads come first, and the caller stays signed in. */
async function collectResponseBodies(callerName) {
  const routeNames = [...READ_ROUTE_NAMES, ...WRITE_ROUTE_NAMES].filter(
    (name) => !['deleteAccount', 'deleteSession'].includes(name),
  );
  const bodies = [];
  for (const name of routeNames) bodies.push((await callRouteAs(callerName, name)).body);
  return bodies;
}

test('every route of the route table has a case', () => {
  expect(Object.keys(ROUTE_CASES).toSorted()).toEqual(ROUTE_NAMES.toSorted());
});

test('the route table marks exactly the public cases as public', () => {
  const publicNames = ROUTE_NAMES.filter((name) => routes[name].isPublic);

  expect(publicNames.toSorted()).toEqual(listRouteNames('public').toSorted());
});

test('every route that is not public refuses a signed-out caller', async () => {
  const routeNames = ROUTE_NAMES.filter((name) => !routes[name].isPublic);

  const results = await Promise.all(
    routeNames.map(async (name) => [name, (await callRouteAs(null, name)).status]),
  );

  expect(results).toEqual(routeNames.map((name) => [name, 401]));
});

test.each(listRouteNames('public'))('%s accepts a signed-out caller', async (routeName) => {
  expect((await callRouteAs(null, routeName)).body.error).toBeUndefined();
});

test.each([...listRouteNames('signed-in'), ...listRouteNames('private')])(
  '%s accepts the caller of its case',
  async (routeName) => {
    const { body } = await callRouteAs(ROUTE_CASES[routeName].callerName, routeName);

    expect(body.error).toBeUndefined();
  },
);

test.each(listRouteNames('private'))(
  '%s refuses another user and writes nothing',
  async (routeName) => {
    const documents = await readAllDocuments(server);

    const { body } = await callRouteAs('otherDesigner', routeName);

    expect(body.error?.code).toBe(REFUSAL_CODES[routeName] ?? 'not_found');
    expect(await readAllDocuments(server)).toEqual(documents);
  },
);

test("a message's photo is served to its two parties only", async () => {
  const { customer, designer, otherDesigner, message } = marketplace;
  const callers = [customer, designer, otherDesigner, createApiClient(server)];

  const responses = await Promise.all(callers.map((caller) => caller.get(message.image.url)));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 401]);
});

test.each([
  [
    'otherDesigner',
    [
      CUSTOMER_DETAILS.shared,
      CUSTOMER_DETAILS.private,
      DESIGNER_DETAILS.shared,
      DESIGNER_DETAILS.private,
      CLIENT_DETAILS,
    ],
  ],
  ['customer', [DESIGNER_DETAILS.private, CLIENT_DETAILS]],
  ['designer', [CUSTOMER_DETAILS.private]],
])("no response to the %s leaks another user's private details", async (callerName, details) => {
  expect(findDetails(await collectResponseBodies(callerName), listDetails(details))).toEqual([]);
});

test.each([
  ['customer', [CUSTOMER_DETAILS, DESIGNER_DETAILS.shared]],
  ['designer', [DESIGNER_DETAILS, CLIENT_DETAILS]],
])('the same search finds the details that the %s may read', async (callerName, detailGroups) => {
  const details = listDetails(detailGroups);

  expect(findDetails(await collectResponseBodies(callerName), details)).toEqual(details);
});
