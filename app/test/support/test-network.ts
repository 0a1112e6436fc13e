const realFetch = globalThis.fetch;
const RealWebSocket = globalThis.WebSocket;
let interceptors = [];
let areSocketsRefused = false;
const releaseCallbacks = [];

/** Every request that the app has started, as `GET /feed?cursor=…`. */
export const requestLog = [];

/** Every socket that the app has created. Its `eventTypes` lists what it has received. */
export const socketLog = [];

class LoggedWebSocket extends RealWebSocket {
  eventTypes = [];

  constructor(url) {
    // The server rejects the handshake on an unknown path.
    super(areSocketsRefused ? `${url}-refused` : url);
    socketLog.push(this);
    this.addEventListener('message', ({ data }) => this.eventTypes.push(JSON.parse(data).type));
  }
}

/** Closes the app's socket and refuses new ones, so that no event arrives until `acceptSockets`. */
export function dropSockets() {
  areSocketsRefused = true;
  for (const socket of socketLog) socket.close();
  return function acceptSockets() {
    areSocketsRefused = false;
  };
}

export function resetNetwork() {
  interceptors = [];
  areSocketsRefused = false;
  requestLog.length = 0;
  socketLog.length = 0;
  globalThis.WebSocket = LoggedWebSocket;
  globalThis.fetch = (url, init = {}) => {
    const { pathname, search } = new URL(url);
    const request = `${init.method ?? 'GET'} ${pathname}${search}`;
    requestLog.push(request);
    const interceptor = interceptors.findLast(({ pattern }) => request.match(pattern));
    const forward = () => realFetch(url, init);
    return interceptor ? interceptor.handle(forward, init) : forward();
  };
}

/** Handles the requests that match `pattern`, such as `'POST /orders'`, until it is removed. */
export function interceptRequests(pattern, handle) {
  const interceptor = { pattern, handle };
  interceptors.push(interceptor);
  return function removeInterceptor() {
    interceptors = interceptors.filter((other) => other !== interceptor);
  };
}

/** The requests never reach the server. */
export function failRequests(pattern) {
  return interceptRequests(pattern, () => Promise.reject(new TypeError('Network request failed')));
}

/** The server applies the requests, but the app gets no response. */
export function loseResponses(pattern) {
  return interceptRequests(pattern, async (forward) => {
    await forward();
    throw new TypeError('Network request failed');
  });
}

/** The server answers, but the app waits for `releaseResponses` or its own timeout. */
export function holdResponses(pattern) {
  const { promise: released, resolve } = Promise.withResolvers();
  const removeInterceptor = interceptRequests(pattern, async (forward, { signal }) => {
    const aborted = new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
    const [response] = await Promise.race([Promise.all([forward(), released]), aborted]);
    return response;
  });
  function releaseResponses() {
    removeInterceptor();
    resolve();
  }
  releaseCallbacks.push(releaseResponses);
  return releaseResponses;
}

export function releaseHeldResponses() {
  for (const releaseResponses of releaseCallbacks.splice(0)) releaseResponses();
}

export function listRequests(pattern) {
  return requestLog.filter((request) => pattern.test(request));
}
