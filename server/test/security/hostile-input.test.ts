import { routes } from '@toile/contract';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyMutation, listHostileMutations, listTextMutations } from './input-mutations.ts';
import { setUpMarketplace } from './marketplace.ts';
import { ROUTE_CASES } from './route-cases.ts';
import { READ_ROUTE_NAMES, ROUTE_NAMES, WRITE_ROUTE_NAMES, callRoute } from './route-requests.ts';
import { readAllDocuments } from '../support/stored-data.ts';
import { setUpTestServer } from '../support/test-server.ts';

const SEED = 20_400_110;
const RUN_COUNT_PER_MUTATION = 20;
const MAX_REQUEST_COUNT = 100_000;

// A rate limit would refuse a request before its input is read.
const server = setUpTestServer(({ settings }) => {
  const names = Object.keys(settings.rateLimits.perAccount);
  const perAccount = Object.fromEntries(names.map((name) => [name, MAX_REQUEST_COUNT]));
  return { settings: { ...settings, rateLimits: { perAddress: null, perAccount } } };
});
const marketplace = setUpMarketplace(server);

async function assertStatuses(routeName, mutations, isExpectedStatus) {
  const { callerName, buildInput } = ROUTE_CASES[routeName];
  for (const mutationArbitrary of mutations) {
    const property = fc.asyncProperty(mutationArbitrary, async (mutation) => {
      const input = applyMutation(buildInput(marketplace, server), mutation);
      const { status } = await callRoute(server, routeName, marketplace[callerName].token, input);
      expect(status).toSatisfy(isExpectedStatus);
    });
    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT_PER_MUTATION,
      // Most mutations have fewer distinct values than runs.
      plugins: [fc.ignoreEqualValues()],
    });
  }
}

const isNotServerError = (status) => status < 500;
const isClientError = (status) => status >= 400 && status < 500;

test.each(WRITE_ROUTE_NAMES)('%s refuses hostile input and writes nothing', async (routeName) => {
  const documents = await readAllDocuments(server);

  await assertStatuses(routeName, listHostileMutations(routes[routeName]), isClientError);

  expect(await readAllDocuments(server)).toEqual(documents);
});

test.each(READ_ROUTE_NAMES)(
  '%s answers hostile input without a server error or a write',
  async (routeName) => {
    const documents = await readAllDocuments(server);

    await assertStatuses(routeName, listHostileMutations(routes[routeName]), isNotServerError);

    expect(await readAllDocuments(server)).toEqual(documents);
  },
);

test.each(ROUTE_NAMES.filter((name) => listTextMutations(routes[name]).length > 0))(
  '%s answers arbitrary text without a server error',
  async (routeName) => {
    await assertStatuses(routeName, listTextMutations(routes[routeName]), isNotServerError);
  },
);
