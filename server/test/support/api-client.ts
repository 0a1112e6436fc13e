/**
 * An HTTP client for tests. Each method resolves to `{ status, headers, body, error }`.
 * `server` is any object with `sendRequest`: an in-process server or a separate process.
 */
export function createApiClient(server, token) {
  async function sendRequest(method, url, body, headers) {
    const response = await server.sendRequest({
      method,
      url,
      body,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });
    return { ...response, error: response.body?.error };
  }

  return {
    token,
    get: (url, headers) => sendRequest('GET', url, undefined, headers),
    post: (url, body, headers) => sendRequest('POST', url, body, headers),
    put: (url, body, headers) => sendRequest('PUT', url, body, headers),
    patch: (url, body, headers) => sendRequest('PATCH', url, body, headers),
    delete: (url, headers) => sendRequest('DELETE', url, undefined, headers),
  };
}

/** A `server` for `createApiClient` and the factories, backed by a dev API at `baseUrl`. */
export function connectToApi(baseUrl, fetchResponse = fetch) {
  const server = {
    baseUrl,
    async sendRequest({ method, url, headers, body }) {
      const isJsonRequest = body !== undefined && !(body instanceof FormData);
      const response = await fetchResponse(baseUrl + url, {
        method,
        headers: { ...(isJsonRequest && { 'content-type': 'application/json' }), ...headers },
        body: isJsonRequest ? JSON.stringify(body) : body,
      });
      const isJsonResponse = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: isJsonResponse ? await response.json() : Buffer.from(await response.arrayBuffer()),
      };
    },
    async getSignInCode(email) {
      const url = `/dev/sign-in-code?email=${encodeURIComponent(email)}`;
      return (await server.sendRequest({ method: 'GET', url })).body.code;
    },
  };
  return server;
}
