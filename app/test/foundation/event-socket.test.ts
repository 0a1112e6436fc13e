import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';

import { EventSocket } from '../../src/api/event-socket';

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
