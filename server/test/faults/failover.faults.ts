import { randomUUID } from 'node:crypto';

import { MongoClient } from 'mongodb';
import { beforeAll, expect, test, vi } from 'vitest';

import { RETRY_OPTIONS, retryRequest, startApiCluster } from './api-cluster.ts';
import {
  findMissingOrderIds,
  findUnmatchedCharges,
  readLedger,
  waitForSettlement,
} from './ledger.ts';
import { startMongod } from './mongod-process.ts';
import { createPurchaseRounds, runRound } from './workload.ts';
import { connectDatabase } from '../../src/persistence/database.ts';
import { postOrder, requireSuccess } from '../support/factories.ts';

const REPLICA_SET_NAME = 'toile';
const MEMBER_COUNT = 3;
const CUSTOMER_COUNT = 40;
const FAULTS = [stepDownPrimary, killPrimary, stepDownPrimary];

async function startReplicaSet(resources) {
  const members = [];
  while (members.length < MEMBER_COUNT) {
    members.push(await startMongod(resources, [`--replSet=${REPLICA_SET_NAME}`, '--oplogSize=64']));
  }
  await using client = new MongoClient(`mongodb://${members[0].address}`, {
    directConnection: true,
  });
  await client.db('admin').command({
    replSetInitiate: {
      _id: REPLICA_SET_NAME,
      members: members.map(({ address }, index) => ({ _id: index, host: address })),
      // The default of 10 seconds would only make each election longer.
      settings: { electionTimeoutMillis: 4000, heartbeatIntervalMillis: 500 },
    },
  });
  return members;
}

/** Resolves to the `hello` response of a primary whose election is not `previousElectionId`. */
function waitForPrimary(database, previousElectionId) {
  return vi.waitFor(async () => {
    const hello = await database.db.command({ hello: 1 });
    if (hello.isWritablePrimary && !hello.electionId.equals(previousElectionId)) return hello;
    throw new Error('No new primary is elected');
  }, RETRY_OPTIONS);
}

/** `force` does not wait for a secondary to catch up, so unreplicated writes can roll back. */
async function stepDownPrimary({ database }) {
  await database.db.admin().command({ replSetStepDown: 5, force: true });
}

async function killPrimary({ members, primaryAddress }) {
  const primary = members.find(({ address }) => address === primaryAddress);
  await primary.kill();
  await primary.start();
}

/** Places the order while both parties send a message. Each request is repeated until it succeeds. */
async function runConversation({ customer, designer, orderFields }) {
  const { storeId } = designer;
  const channel = await requireSuccess(retryRequest(() => customer.post('/channels', { storeId })));
  const idempotencyKey = randomUUID();
  const [checkout, ...messages] = await Promise.all([
    requireSuccess(retryRequest(() => postOrder(customer, orderFields, idempotencyKey))),
    ...[customer, designer].map((sender) => {
      const fields = { clientMessageId: randomUUID(), text: 'Hello' };
      const url = `/channels/${channel.id}/messages`;
      return requireSuccess(retryRequest(() => sender.post(url, fields)));
    }),
  ]);
  return { order: checkout.order, messages };
}

async function runScenario() {
  await using resources = new AsyncDisposableStack();
  const members = await startReplicaSet(resources);
  const hosts = members.map(({ address }) => address).join(',');
  const databaseUrl = `mongodb://${hosts}/toile?replicaSet=${REPLICA_SET_NAME}`;
  const database = await connectDatabase(databaseUrl, { serverSelectionTimeoutMS: 60_000 });
  resources.defer(() => database.db.client.close());
  await waitForPrimary(database);
  const cluster = await startApiCluster(resources, databaseUrl);

  const results = [];
  const size = { roundCount: FAULTS.length, customerCount: CUSTOMER_COUNT };
  for (const [roundIndex, purchases] of (await createPurchaseRounds(cluster, size)).entries()) {
    const { electionId, primary: primaryAddress } = await waitForPrimary(database);
    await runRound(
      purchases,
      async (purchase) => results.push(await runConversation(purchase)),
      () => FAULTS[roundIndex]({ database, members, primaryAddress }),
    );
    await waitForPrimary(database, electionId);
  }
  await waitForSettlement(database);
  return {
    ledger: await readLedger(database),
    storedMessages: await database.messages.find().toArray(),
    acknowledgedOrderIds: results.flatMap(({ order }) => order?.id ?? []),
    acknowledgedMessages: results.flatMap(({ messages }) => messages),
    statistics: cluster.statistics,
  };
}

let outcome;

beforeAll(async () => {
  outcome = await runScenario();
  console.table({
    electionCount: FAULTS.length,
    acknowledgedOrderCount: outcome.acknowledgedOrderIds.length,
    acknowledgedMessageCount: outcome.acknowledgedMessages.length,
    status500Count: outcome.statistics.status500Count,
  });
});

test('no API process exits by itself', () => {
  expect(outcome.statistics.crashCount).toBe(0);
});

test('most of the 120 purchases are acknowledged with an order', () => {
  expect(outcome.acknowledgedOrderIds.length).toBeGreaterThan(60);
});

test('every acknowledged order is stored', () => {
  expect(findMissingOrderIds(outcome.ledger, outcome.acknowledgedOrderIds)).toEqual([]);
});

test('every approved charge has exactly one order, or was refunded as a late approval', () => {
  expect(findUnmatchedCharges(outcome.ledger)).toEqual([]);
});

test('every acknowledged message is stored once, with its sequence number', () => {
  const stored = outcome.storedMessages.map(({ _id, sequenceNumber }) => [_id, sequenceNumber]);
  const acknowledged = outcome.acknowledgedMessages.map(({ id, sequenceNumber }) => [
    id,
    sequenceNumber,
  ]);

  expect(stored.toSorted()).toEqual(acknowledged.toSorted());
});
