import { describe, expect, test } from '@jest/globals';
import { dehydrate } from '@tanstack/react-query';

import {
  deserializeCache,
  serializeCache,
  shouldPersistQuery,
} from '../../src/api/cache-serialization';
import { createQueryClient } from '../../src/api/query-client';

describe('the cache', () => {
  const FEED_KEY = ['listFeed', { query: {} }];

  /** A cache with an old feed, and `productCount` products that were viewed since. */
  function createBrowsedCache(productCount, description = '') {
    const queryClient = createQueryClient();
    const pages = Array.from({ length: 8 }, () => ({ items: [] }));
    queryClient.setQueryData(FEED_KEY, { pages, pageParams: pages }, { updatedAt: 1 });
    for (const id of Array(productCount).keys()) {
      queryClient.setQueryData(['getProduct', { params: { id } }], { description });
    }
    return queryClient;
  }

  function serializeClient(queryClient) {
    const clientState = dehydrate(queryClient, { shouldDehydrateQuery: shouldPersistQuery });
    return serializeCache({ timestamp: 1, buster: '', clientState });
  }

  function listPersistedQueries(queryClient) {
    return JSON.parse(serializeClient(queryClient)).clientState.queries;
  }

  test('stays under the 2 MB row limit with three-byte characters', () => {
    const queryClient = createBrowsedCache(250, '絹'.repeat(5000));

    expect(Buffer.byteLength(serializeClient(queryClient))).toBeLessThan(2_000_000);
  });

  test('persists the feed ahead of anything browsed since', () => {
    const queryClient = createBrowsedCache(400, '絹'.repeat(5000));

    expect(listPersistedQueries(queryClient)[0].queryKey).toEqual(FEED_KEY);
  });

  test('persists two pages of the feed', () => {
    expect(listPersistedQueries(createBrowsedCache(0))[0].state.data.pages).toHaveLength(2);
  });

  test('persists the last 20 messages of a thread', () => {
    const queryClient = createQueryClient();

    queryClient.setQueryData(['listMessages', {}], [...Array(100).keys()]);

    const { data } = listPersistedQueries(queryClient)[0].state;
    expect([data[0], data.at(-1)]).toEqual([80, 99]);
  });

  test.each([
    ['getOwnReview', { review: null, canReview: true }, 1],
    ['getOwnReview', { review: null }, 0],
    ['listFeed', { pages: [{ items: [], nextCursor: null }], pageParams: [null] }, 1],
    ['listFeed', { pages: [{ items: [{ id: '1' }], nextCursor: null }], pageParams: [null] }, 0],
    ['listFeed', { items: [], nextCursor: null }, 0],
    ['listMessages', [{ id: '1' }], 0],
    ['getRemovedRoute', {}, 0],
    ['recentSearches', ['silk'], 1],
  ])('restores %s with the data %j %i times', (name, data, expectedCount) => {
    const queries = [{ queryKey: [name, {}], state: { data } }];

    const { clientState } = deserializeCache(JSON.stringify({ clientState: { queries } }));

    expect(clientState.queries).toHaveLength(expectedCount);
  });

  test('keeps 300 inactive queries in memory', () => {
    expect(createBrowsedCache(400).getQueryCache().getAll()).toHaveLength(300);
  });

  test.each([
    [['getOrder', { params: { id: '1' } }], 1],
    [['recentSearches'], 1],
    [['search', { query: { query: 'silk' } }], 0],
    [['listClients', { query: { query: 'bi' } }], 0],
    [['openChannel', { body: {} }], 0],
    [['pushSettings'], 0],
    [['getCurrentUser', {}], 0],
  ])('persists %j %i times', (queryKey, expectedCount) => {
    const queryClient = createQueryClient();

    queryClient.setQueryData(queryKey, {});

    expect(listPersistedQueries(queryClient)).toHaveLength(expectedCount);
  });
});
