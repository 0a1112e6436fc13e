import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { dehydrate } from '@tanstack/react-query';

import {
  deserializeCache,
  serializeCache,
  shouldPersistQuery,
} from '../../src/api/cache-serialization';
import { EventSocket } from '../../src/api/event-socket';
import { createQueryClient } from '../../src/api/query-client';
import { mergeMessages } from '../../src/features/chat/message-cache';
import { createThreadRows } from '../../src/screens/chat-thread/thread-rows';

describe('EventSocket', () => {
  /** Opens an authenticated `EventSocket` over sockets that the test drives. */
  function connectSocket() {
    const sockets = [];
    globalThis.WebSocket = class {
      send = jest.fn();
      close = jest.fn();
      constructor() {
        sockets.push(this);
      }
    };
    const listeners = {
      onEvent: jest.fn(),
      onConnectionFailure: jest.fn(),
      onUnauthenticated: jest.fn(),
    };
    const eventSocket = new EventSocket({ apiUrl: 'http://127.0.0.1', token: 't', ...listeners });
    eventSocket.connect();
    sockets[0].onmessage({ data: '{"type":"authenticated"}' });
    return { eventSocket, sockets, ...listeners };
  }

  beforeEach(() => {
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(1);
  });
  afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
  });

  test('pings after 20 seconds without a frame', () => {
    const { sockets } = connectSocket();

    jest.advanceTimersByTime(20_000);

    expect(sockets[0].send.mock.calls).toEqual([['{"type":"ping"}']]);
  });

  test('replaces a connection that does not answer a ping', () => {
    const { sockets } = connectSocket();

    jest.advanceTimersByTime(30_500);

    expect(sockets).toHaveLength(2);
  });

  test('doubles the retry delay, up to 30 seconds', () => {
    const { sockets } = connectSocket();

    const delaysMs = Array.from({ length: 8 }, () => {
      const startMs = Date.now();
      sockets.at(-1).onclose({ code: 1006 });
      jest.advanceTimersToNextTimer();
      return Date.now() - startMs;
    });

    expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  });

  test.each([
    [4401, 1],
    [4400, 0],
    [4408, 0],
    [4503, 0],
    [1006, 0],
  ])('close code %i ends the session %i times', (code, expectedCount) => {
    const { sockets, onUnauthenticated } = connectSocket();

    sockets[0].onclose({ code });

    expect(onUnauthenticated).toHaveBeenCalledTimes(expectedCount);
  });

  test.each(['not JSON', '{"type":"future_event"}'])('ignores the frame %s', (data) => {
    const { sockets, onEvent } = connectSocket();

    sockets[0].onmessage({ data });

    expect(onEvent.mock.calls).toEqual([[{ type: 'authenticated' }]]);
  });

  test('leaves no timer after disconnect', () => {
    const { eventSocket } = connectSocket();

    eventSocket.disconnect();

    expect(jest.getTimerCount()).toBe(0);
  });
});

test('mergeMessages orders messages that arrive twice or out of order', () => {
  const createMessages = (numbers) => numbers.map((sequenceNumber) => ({ sequenceNumber }));

  const messages = mergeMessages(createMessages([1, 3]), createMessages([3, 2]));

  expect(messages).toEqual(createMessages([1, 2, 3]));
});

test.each([
  ['2027-06-12T10:00', '2027-06-12T10:59', false],
  ['2027-06-12T10:00', '2027-06-12T11:01', true],
  ['2027-06-12T23:59', '2027-06-13T00:01', true],
])('messages at %s and %s have a separator between them: %s', (first, second, expected) => {
  const messages = [first, second].map((time) => ({ createdAt: new Date(time).toISOString() }));

  const [lastRow] = createThreadRows({ userId: '1', messages, unsentMessages: [] });

  expect(lastRow.hasSeparator).toBe(expected);
});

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
